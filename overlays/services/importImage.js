import { RefusalError } from '../../formats/RefusalError.js';
import { narrowProgress } from '../../formats/taskControl.js';
import { addOverlays } from './addOverlays.js';
import { encodeImage } from './encodeImage.js';
import { withImportWorkspace } from './importWorkspace.js';

// Two control points must be at least 20 px apart.
const MIN_LONG_SIDE_PX = 32;

function requireAlignableSize({ widthPx, heightPx }) {
  if (Math.max(widthPx, heightPx) >= MIN_LONG_SIDE_PX) return;
  throw new RefusalError('imageTooSmall', 'This picture is too small', {
    detail: `It is ${widthPx} × ${heightPx} pixels. Add a larger copy of the map.`,
  });
}

/**
 * Adds the image at `uri` as an unaligned overlay. The caller removes the source file.
 * @param {import('./addOverlays.js').ImportContext} context
 * @param {{ uri: string, name: string, sourceKind?: 'image' | 'camera' }} source
 * @returns {Promise<import('./addOverlays.js').ImportResult>}
 */
export function importImage(context, { uri, name, sourceKind = 'image' }, taskOptions = {}) {
  const { drivers } = context;
  return withImportWorkspace(drivers, async (workspace) => {
    const image = await encodeImage(drivers, workspace, uri, narrowProgress(taskOptions, 0, 0.8));
    requireAlignableSize(image);
    const storedImage = await workspace.storeImage(image, narrowProgress(taskOptions, 0.8, 1));
    const fields = { ...storedImage, name, sourceKind };
    return { overlays: await addOverlays(context, [{ fields }], taskOptions.signal) };
  });
}
