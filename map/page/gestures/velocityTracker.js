const SAMPLE_WINDOW_MS = 100;

export function createVelocityTracker() {
  let samples = [];
  const dropSamplesBefore = (timeMs) => {
    samples = samples.filter((sample) => timeMs - sample.timeMs <= SAMPLE_WINDOW_MS);
  };

  return {
    addSample(point, timeMs) {
      dropSamplesBefore(timeMs);
      samples.push({ ...point, timeMs });
    },

    /** In CSS pixels per millisecond; zero for a finger that rested before `timeMs`. */
    measureVelocity(timeMs) {
      dropSamplesBefore(timeMs);
      if (samples.length < 2) return { x: 0, y: 0 };
      const [first, last] = [samples[0], samples.at(-1)];
      const durationMs = Math.max(1, timeMs - first.timeMs);
      return { x: (last.x - first.x) / durationMs, y: (last.y - first.y) / durationMs };
    },
  };
}
