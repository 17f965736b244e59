// The actions of an overlay's row. Each action takes the tab's context and the overlay.

import { validateName } from '../../formats/textValidation.js';
import { sortOverlays } from '../../storage/recordQueries.js';
import { openTab } from '../../ui/navigation.js';
import { exportKmz, exportPackage } from './exportOverlay.js';
import { deleteOverlay, moveOverlay } from './overlayChanges.js';
import { isImageUsable } from './overlayStatus.js';

const IMAGE_ERROR_MESSAGES = {
  missing:
    'Its image is no longer on this phone. Restore a backup, or delete it and add the map again.',
  failed:
    'Its image could not be prepared for the map. The phone may be short of storage or memory.',
};

function openAlign({ navigation }, overlay) {
  navigation.navigate('Align', { overlayId: overlay.id });
}

function openCrop({ navigation }, overlay) {
  navigation.navigate('Crop', { overlayId: overlay.id });
}

async function showOnMap({ navigation, recordStore }, overlay) {
  if (!overlay.visible) await recordStore.updateOverlay(overlay.id, { visible: true });
  await recordStore.updateSettings({ activeOverlayId: overlay.id });
  openTab(navigation, 'Map', { focus: { overlayId: overlay.id } });
}

function retryImage({ imageStore }, overlay) {
  imageStore.setOverlayImage(overlay.id, undefined);
}

async function renameOverlay({ dialogs, recordStore }, overlay) {
  const name = await dialogs.promptText({
    title: 'Rename overlay',
    label: 'Name',
    initialValue: overlay.name,
    validate: validateName,
  });
  if (name !== null) await recordStore.updateOverlay(overlay.id, { name });
}

const SHARE_OPTIONS = [
  {
    icon: 'archive-outline',
    label: 'Groundsheet package',
    subtitle: 'For someone who uses this app',
    value: exportPackage,
  },
  {
    icon: 'earth-outline',
    label: 'KMZ file',
    subtitle: 'For Google Earth and GIS tools',
    value: exportKmz,
  },
];

async function shareOverlay(context, overlay) {
  const { dialogs, drivers } = context;
  const exportFile =
    overlay.state === 'aligned'
      ? await dialogs.chooseOption({ title: 'Share as', options: SHARE_OPTIONS })
      : exportPackage;
  if (!exportFile) return;
  const file = await dialogs.runWithProgress(
    { title: 'Preparing to share', message: overlay.name },
    (taskOptions) => exportFile(context, overlay, taskOptions),
  );
  await drivers.shareSheet.shareFile({ ...file, title: overlay.name });
}

async function confirmDeletion({ dialogs, recordStore }, overlay) {
  const isConfirmed = await dialogs.confirm({
    title: 'Delete this overlay?',
    message: `“${overlay.name}” and its alignment will be removed from Groundsheet. This cannot be undone.`,
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (isConfirmed) await deleteOverlay(recordStore, overlay.id);
}

const MENU_ITEMS = [
  { label: 'Try again', icon: 'refresh-outline', value: retryImage, condition: 'hasFailed' },
  { label: 'Show on map', icon: 'map-outline', value: showOnMap, condition: 'isDrawable' },
  { label: 'Re-align', icon: 'locate-outline', value: openAlign, condition: 'isDrawable' },
  { label: 'Align', icon: 'locate-outline', value: openAlign, condition: 'needsAlignment' },
  { label: 'Crop', icon: 'crop-outline', value: openCrop, condition: 'isUsable' },
  { label: 'Rename', icon: 'create-outline', value: renameOverlay },
  {
    label: 'Move up',
    icon: 'arrow-up-outline',
    value: ({ recordStore }, { id }) => moveOverlay(recordStore, id, -1),
    condition: 'canMoveUp',
  },
  {
    label: 'Move down',
    icon: 'arrow-down-outline',
    value: ({ recordStore }, { id }) => moveOverlay(recordStore, id, 1),
    condition: 'canMoveDown',
  },
  { label: 'Share', icon: 'share-outline', value: shareOverlay, condition: 'hasImageFile' },
  { label: 'Delete', icon: 'trash-outline', value: confirmDeletion, isDestructive: true },
];

function listMenuOptions(overlay, image, overlays) {
  const isUsable = isImageUsable(image);
  const conditions = {
    isUsable,
    isDrawable: isUsable && overlay.state === 'aligned',
    needsAlignment: isUsable && overlay.state === 'unaligned',
    hasFailed: image?.status === 'failed',
    hasImageFile: image?.status !== 'missing',
    canMoveUp: overlays[0].id !== overlay.id,
    canMoveDown: overlays.at(-1).id !== overlay.id,
  };
  return MENU_ITEMS.flatMap(({ condition, ...option }) =>
    !condition || conditions[condition] ? [option] : [],
  );
}

async function chooseAction(context, overlay) {
  const image = context.imageStore.getState()[overlay.id];
  const overlays = sortOverlays(context.recordStore.getState().overlays);
  const runAction = await context.dialogs.chooseOption({
    title: overlay.name,
    message: IMAGE_ERROR_MESSAGES[image?.status],
    options: listMenuOptions(overlay, image, overlays),
  });
  await runAction?.(context, overlay);
}

function openOverlay(context, overlay) {
  const image = context.imageStore.getState()[overlay.id];
  if (IMAGE_ERROR_MESSAGES[image?.status]) return chooseAction(context, overlay);
  return overlay.state === 'aligned' ? showOnMap(context, overlay) : openAlign(context, overlay);
}

/** @param {{ navigation, drivers, recordStore, imageStore, dialogs }} context */
export function createOverlayActions(context) {
  return {
    openOverlay: (overlay) => openOverlay(context, overlay),
    openAlign: (overlay) => openAlign(context, overlay),
    chooseAction: (overlay) => chooseAction(context, overlay),
    setVisible: ({ id }, visible) => context.recordStore.updateOverlay(id, { visible }),
    setOpacity: ({ id }, opacity) => context.recordStore.updateOverlay(id, { opacity }),
  };
}
