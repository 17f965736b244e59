import { createFakeDrivers, createFakeImageBytes } from '../../dev/fakes/createFakeDrivers.js';
import { importImage } from '../../overlays/services/importImage.js';
import { openRecordStore } from '../../storage/recordStore.js';

/** Fake drivers and a record store, with helpers for import tests. */
export async function createImportContext() {
  const { drivers, controls } = createFakeDrivers();
  const { fileStore, system } = drivers;
  const context = { drivers, controls, recordStore: await openRecordStore(drivers) };

  async function listFileNames(directoryUri) {
    const entries = await fileStore.listDirectory(directoryUri);
    const namePromises = entries.map(async ({ name, isDirectory }) =>
      isDirectory ? listFileNames(`${directoryUri}/${name}`) : name,
    );
    return (await Promise.all(namePromises)).flat();
  }

  context.writeSource = async (bytes, name = 'Park map') => {
    const uri = fileStore.getCacheUri(`picked/${system.createUuid()}`);
    await fileStore.writeFile(uri, bytes);
    return { uri, name };
  };
  context.addImage = async (size, { name, ...taskOptions } = {}) => {
    const source = await context.writeSource(createFakeImageBytes(size), name);
    return (await importImage(context, source, taskOptions)).overlays[0];
  };
  /** The names of all files except the picked sources. */
  context.listWrittenFiles = async () => [
    ...(await listFileNames(fileStore.getDocumentUri(''))),
    ...(await listFileNames(fileStore.getCacheUri('temporary'))),
  ];
  return context;
}
