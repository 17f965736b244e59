import { act, fireEvent, screen } from '@testing-library/react-native';

import { openRecordStore } from '../../storage/recordStore.js';
import { describeOnAndroid, pressBack } from '../support/androidBack.js';
import { createAlignedOverlay, createOverlay } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import { silenceWarnings } from '../support/silenceWarnings.js';

const FIRST_PIXEL = { imgX: 100, imgY: 200 };

async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

async function openAlign(overlayFields, appOptions) {
  const app = await renderApp({
    records: { overlays: [createOverlay(overlayFields)] },
    ...appOptions,
  });
  fireEvent.press(screen.getByLabelText('Overlays'));
  await pressButton('Align Park map');
  return app;
}

async function setFirstPixel() {
  fireEvent(await screen.findByLabelText('Overlay image'), 'tap', FIRST_PIXEL);
  await pressButton('Set point A');
}

async function readDraft(drivers) {
  return (await openRecordStore(drivers)).getState().overlays[0].alignmentDraft;
}

test('a missing image is explained in place of the picking pane', async () => {
  const { overlay, controlPoints } = createAlignedOverlay();
  await renderApp({
    records: { overlays: [overlay], controlPoints },
    setUp: ({ drivers: { fileStore } }) =>
      fileStore.remove(fileStore.getDocumentUri(overlay.filePath)),
  });
  await pressButton('Tools');
  await pressButton('I am here');
  expect(await screen.findByText('The image is missing')).toBeOnTheScreen();
});

test('no point can be set on the image until its overview exists', async () => {
  const imageProcessor = { decodeImage: () => new Promise(() => {}) };
  await openAlign({}, { drivers: { imageProcessor } });
  expect(await screen.findByText('Preparing the image…')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Overlay image')).toBeNull();
  expect(screen.getByRole('button', { name: 'Set point A' })).toBeDisabled();
});

test('a pick gives haptic feedback', async () => {
  const { controls } = await openAlign();
  await setFirstPixel();
  expect(controls.getCallLog().haptics).toEqual(['selection']);
});

describe('a draft that cannot be written', () => {
  silenceWarnings();

  async function setPixelWithFailingStore() {
    const { drivers } = await openAlign();
    await screen.findByLabelText('Overlay image');
    jest.spyOn(drivers.keyValueStore, 'setItem').mockRejectedValue(new Error('disk I/O error'));
    await setFirstPixel();
  }

  test('is reported', async () => {
    await setPixelWithFailingStore();
    expect(await screen.findByRole('button', { name: 'OK' })).toBeOnTheScreen();
  });

  test('keeps the pick on screen', async () => {
    await setPixelWithFailingStore();
    await pressButton('OK');
    expect(await screen.findByText('Find point A on the map')).toBeOnTheScreen();
  });
});

test('typed text that is not a coordinate is refused beside the field', async () => {
  await openAlign({ alignmentDraft: { points: [FIRST_PIXEL] } });
  await pressButton('Type');
  fireEvent.changeText(await screen.findByLabelText('Coordinates'), '95, 10');
  await pressButton('Set point A');
  expect(await screen.findByText(/latitude/i)).toBeOnTheScreen();
  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('95, 10');
});

describeOnAndroid("Android's Back", () => {
  test('returns to the previous step', async () => {
    await openAlign({ alignmentDraft: { points: [FIRST_PIXEL] } });
    await screen.findByText('Find point A on the map');
    await pressBack();
    expect(screen.getByText('Pick point A on the image')).toBeOnTheScreen();
  });
});

test('"Start over" clears the points after a confirmation', async () => {
  const { controlPoints: points } = createAlignedOverlay();
  const { drivers } = await openAlign({ alignmentDraft: { points } });
  await pressButton('Start over');
  await screen.findByText('Start over?');
  await pressButton('Start over');
  await screen.findByText('Pick point A on the image');
  expect(await readDraft(drivers)).toBeUndefined();
});

describe('closing an incomplete first alignment', () => {
  async function closeAfterFirstPixel() {
    const app = await openAlign();
    await setFirstPixel();
    await pressButton('Close');
    return app;
  }

  test('keeps its draft', async () => {
    const { drivers } = await closeAfterFirstPixel();
    expect(await readDraft(drivers)).toEqual({ points: [FIRST_PIXEL] });
  });

  test('says that the draft is kept', async () => {
    await closeAfterFirstPixel();
    expect(await screen.findByText('Your points are kept as a draft')).toBeOnTheScreen();
  });
});
