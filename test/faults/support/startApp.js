// Runs the app's services over storage that can fail, or stop permanently, at a chosen operation.
import { createFakeImageProcessor } from '../../../dev/fakes/createFakeImageProcessor.js';
import { openRecordStore } from '../../../storage/recordStore.js';

/**
 * @typedef {object} Fault
 * @property {'fail' | 'stop'} kind 'fail' rejects the operation without performing it. 'stop'
 *   performs it and then ends the app: neither it nor any later operation settles.
 * @property {number} operationIndex Counted from the start of the task.
 */

const SYNCHRONOUS_FUNCTIONS = ['getDocumentUri', 'getCacheUri'];
const HANDLE_FUNCTIONS = ['openReader', 'openWriter'];

const waitForever = () => new Promise(() => {});

function createFaultInjector() {
  let fault = null;
  let operationCount = 0;
  let isStopped = false;
  let onStop;

  async function runOperation(name, callDriver) {
    if (isStopped) return waitForever();
    const kind = fault?.operationIndex === operationCount ? fault.kind : null;
    operationCount += 1;
    if (kind === 'fail') throw new Error(`Injected failure of ${name}.`);
    if (kind !== 'stop') return callDriver();
    isStopped = true;
    await Promise.allSettled([callDriver()]);
    onStop();
    return waitForever();
  }

  function wrapFunctions(target) {
    const entries = Object.entries(target).map(([name, value]) => {
      if (typeof value !== 'function' || SYNCHRONOUS_FUNCTIONS.includes(name)) return [name, value];
      const runWrapped = async (...parameters) => {
        const result = await runOperation(name, () => value(...parameters));
        return HANDLE_FUNCTIONS.includes(name) ? wrapFunctions(result) : result;
      };
      return [name, runWrapped];
    });
    return Object.fromEntries(entries);
  }

  /** Resolves to `{ outcome: 'acknowledged' | 'rejected' | 'stopped', result, operationCount }`. */
  async function runTask(task, taskFault = null) {
    fault = taskFault;
    operationCount = 0;
    const settlement = await new Promise((resolve) => {
      onStop = () => resolve({ outcome: 'stopped' });
      task().then(
        (result) => resolve({ outcome: 'acknowledged', result }),
        (error) => resolve({ outcome: 'rejected', error }),
      );
    });
    fault = null;
    return { ...settlement, operationCount };
  }

  return { wrapFunctions, runTask };
}

/**
 * Starts the app on `device`, from createFakeDrivers, with an optional `startFault`. `recordStore`
 * is undefined when that fault prevents the start.
 */
export async function startApp(device, startFault) {
  const { wrapFunctions, runTask } = createFaultInjector();
  const fileStore = wrapFunctions(device.drivers.fileStore);
  const keyValueStore = wrapFunctions(device.drivers.keyValueStore);
  const drivers = {
    ...device.drivers,
    fileStore,
    keyValueStore: {
      ...keyValueStore,
      // As on iOS, an operation on several keys can end between two of them.
      async removeItems(keys) {
        for (const key of keys) await keyValueStore.removeItems([key]);
      },
    },
    imageProcessor: createFakeImageProcessor({ deviceState: device.deviceState, fileStore }),
  };
  const { result: recordStore } = await runTask(() => openRecordStore(drivers), startFault);
  return { drivers, fileStore, system: drivers.system, recordStore, runTask };
}
