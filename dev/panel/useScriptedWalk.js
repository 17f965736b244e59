import { useEffect, useEffectEvent } from 'react';

import { computeBearing, computeDestination, computeDistance } from '../../geodesy/greatCircle.js';
import { TRAILS } from '../sample/drawing/parkFeatures.js';
import { locatePaperPixel } from '../sample/samplePark.js';

const STEP_INTERVAL_MS = 500;
const SPEED_MPS = 6;
const STEP_LENGTH_M = (SPEED_MPS * STEP_INTERVAL_MS) / 1000;
const ROUTE = TRAILS[0].points.map(([imgX, imgY]) => locatePaperPixel({ imgX, imgY }));

/** Follows the Lake Loop trail from its start while `isWalking`, and reports each step. */
export function useScriptedWalk(isWalking, onStep) {
  const handleStep = useEffectEvent(onStep);

  useEffect(() => {
    if (!isWalking) return undefined;
    let [coordinate] = ROUTE;
    let targetIndex = 0;
    const intervalId = setInterval(() => {
      while (computeDistance(coordinate, ROUTE[targetIndex]) < STEP_LENGTH_M) {
        targetIndex = (targetIndex + 1) % ROUTE.length;
      }
      const courseDeg = computeBearing(coordinate, ROUTE[targetIndex]);
      coordinate = computeDestination(coordinate, STEP_LENGTH_M, courseDeg);
      handleStep({ ...coordinate, courseDeg, speedMps: SPEED_MPS });
    }, STEP_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isWalking]);
}
