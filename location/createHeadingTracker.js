import { createStore } from 'zustand/vanilla';
import { computeAngleDifference, wrapDegrees } from '../geodesy/angles.js';
import { computeDeclination } from '../geodesy/declination.js';
import { createSensorWatch } from './createSensorWatch.js';

/**
 * @typedef {object} HeadingState
 * @property {number | null} headingDeg Smoothed, from true north.
 * @property {'sensor' | 'course' | null} source
 * @property {boolean} isSensorMissing
 * @property {boolean} needsCalibration
 */

const INITIAL_STATE = {
  headingDeg: null,
  source: null,
  isSensorMissing: false,
  needsCalibration: false,
};

/** Without a magnetometer, Android's watch starts and then never reports. */
const FIRST_READING_TIMEOUT_MS = 2500;
const MIN_CALIBRATED_ACCURACY = 2;
const CALIBRATION_DELAY_MS = 3000;
/** Keeps the course through a fix or two whose speed is zero. */
const COURSE_LIFETIME_MS = 4000;
export const SMOOTHING_INTERVAL_MS = 50;
/** The share of the remaining angle covered at each step: a time constant of 140 ms. */
const SMOOTHING_FACTOR = 0.3;
const CONVERGENCE_TOLERANCE_DEG = 0.3;

/** Phones report a heading only when it changes, so the filter runs on a timer until it converges. */
function createHeadingFilter(store) {
  let targetDeg = null;
  let intervalId = null;

  function finishSmoothing() {
    clearInterval(intervalId);
    intervalId = null;
    store.setState({ headingDeg: targetDeg });
  }

  function advanceSmoothing() {
    const { headingDeg } = store.getState();
    const remainingDeg = computeAngleDifference(headingDeg, targetDeg);
    if (Math.abs(remainingDeg) < CONVERGENCE_TOLERANCE_DEG) finishSmoothing();
    else store.setState({ headingDeg: wrapDegrees(headingDeg + remainingDeg * SMOOTHING_FACTOR) });
  }

  return function setTarget(headingDeg) {
    targetDeg = headingDeg;
    if (targetDeg === null || store.getState().headingDeg === null) finishSmoothing();
    else intervalId ??= setInterval(advanceSmoothing, SMOOTHING_INTERVAL_MS);
  };
}

function getTrueHeadingDeg(reading, position) {
  if (!reading) return null;
  if (reading.trueHeadingDeg !== null) return reading.trueHeadingDeg;
  if (!position) return null;
  return wrapDegrees(reading.magneticHeadingDeg + computeDeclination(position, new Date()));
}

/** Derives the heading from the compass sensor, or from the GPS course when that is unusable. */
export function createHeadingTracker(locationProvider) {
  /** @type {import('zustand').StoreApi<HeadingState>} */
  const store = createStore(() => INITIAL_STATE);
  const setTarget = createHeadingFilter(store);
  const timeoutIds = { firstReading: null, calibration: null, course: null };
  let isEnabled = false;
  let reading = null;
  let position = null;
  let courseDeg = null;

  function cancelTimeout(name) {
    clearTimeout(timeoutIds[name]);
    timeoutIds[name] = null;
  }

  function updateHeading() {
    const sensorDeg = getTrueHeadingDeg(reading, position);
    const isUnreliable = store.getState().needsCalibration && reading?.accuracy === 0;
    const isCourseUsed = courseDeg !== null && (sensorDeg === null || isUnreliable);
    const sensorSource = sensorDeg === null ? null : 'sensor';
    store.setState({ source: isCourseUsed ? 'course' : sensorSource });
    setTarget(isCourseUsed ? courseDeg : sensorDeg);
  }

  function handleCalibrationTimeout() {
    store.setState({ needsCalibration: true });
    updateHeading();
  }

  function handleReading(newReading) {
    reading = newReading;
    cancelTimeout('firstReading');
    store.setState({ isSensorMissing: false });
    if (reading.accuracy >= MIN_CALIBRATED_ACCURACY) {
      cancelTimeout('calibration');
      store.setState({ needsCalibration: false });
    } else {
      timeoutIds.calibration ??= setTimeout(handleCalibrationTimeout, CALIBRATION_DELAY_MS);
    }
    updateHeading();
  }

  function handleMissingSensor() {
    reading = null;
    cancelTimeout('calibration');
    store.setState({ isSensorMissing: true, needsCalibration: false });
    updateHeading();
  }

  function setCourse(newCourseDeg) {
    courseDeg = newCourseDeg;
    cancelTimeout('course');
    if (courseDeg !== null) timeoutIds.course = setTimeout(setCourse, COURSE_LIFETIME_MS, null);
    updateHeading();
  }

  const watch = createSensorWatch({
    startWatch: locationProvider.watchHeading,
    onValue: handleReading,
    onError(error) {
      console.warn('The heading watch failed; using the GPS course.', error);
      handleMissingSensor();
    },
  });

  function setEnabled(shouldEnable) {
    if (shouldEnable === isEnabled) return;
    isEnabled = shouldEnable;
    watch.setEnabled(isEnabled);
    if (isEnabled) {
      timeoutIds.firstReading = setTimeout(handleMissingSensor, FIRST_READING_TIMEOUT_MS);
      return;
    }
    Object.keys(timeoutIds).forEach(cancelTimeout);
    reading = null;
    setCourse(null);
    store.setState(INITIAL_STATE);
  }

  function setPosition(newPosition) {
    position = newPosition;
    if (!isEnabled) return;
    if (position.headingDeg === null) updateHeading();
    else setCourse(position.headingDeg);
  }

  return { store, setEnabled, setPosition };
}
