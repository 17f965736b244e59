import { createControlPoints } from '../../formats/georeference.js';
import { fitTransform } from '../../geodesy/transform.js';

/** @typedef {{ points?: object[], alignmentNotice?: string }} FileAlignment */

export function createManualAlignment(reason) {
  return { alignmentNotice: `${reason}.` };
}

/**
 * Returns the control points that `georeference` gives an image of `size`, or the notice for Align
 * when they break an alignment rule, as they do on an image a few pixels wide.
 * @returns {FileAlignment}
 */
export function alignImage(georeference, size) {
  const points = createControlPoints(georeference, size);
  return fitTransform(points, size).error
    ? createManualAlignment('The map position in this file does not fit its image')
    : { points };
}
