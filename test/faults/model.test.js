// Usage: FAULT_SEQUENCE_COUNT=10000 FAULT_SEED=7 npx jest --selectProjects ios test/faults/model
import fc from 'fast-check';

import { createFakeDrivers } from '../../dev/fakes/createFakeDrivers.js';
import { silenceWarnings } from '../support/silenceWarnings.js';
import { describeData, listOrphans } from './support/inspectDevice.js';
import { EMPTY_DATA, MODEL_ACTIONS } from './support/modelActions.js';
import { startApp } from './support/startApp.js';

silenceWarnings();

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 60);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const TIMEOUT_MS = 120_000 + SEQUENCE_COUNT * 1000;

const DEFAULT_WEIGHT = 20;
const ACTION_WEIGHTS = {
  addLongWaypoints: 1,
  deleteAllData: 5,
  importOverlay: 40,
  createBackup: 30,
  restoreBackup: 30,
};

const arbitraryFault = fc.record({
  kind: fc.constantFrom('fail', 'stop'),
  // An edit has a few operations, and a restore has dozens.
  operationIndex: fc.oneof(fc.nat(5), fc.nat(40)),
});
const arbitraryStep = fc.record({
  actionName: fc.oneof(
    ...[...Object.keys(MODEL_ACTIONS), 'restart'].map((name) => ({
      arbitrary: fc.constant(name),
      weight: ACTION_WEIGHTS[name] ?? DEFAULT_WEIGHT,
    })),
  ),
  seed: fc.nat(999),
  fault: fc.option(arbitraryFault, { freq: 2 }),
});

// This slow action has a low weight, so a short run would otherwise omit it.
const EXAMPLES = [[[{ actionName: 'addLongWaypoints', seed: 0, fault: null }]]];

async function restartApp(device, startFault) {
  if (startFault) await startApp(device, startFault);
  const app = await startApp(device);
  expect(await listOrphans(device.drivers, app.recordStore.getState())).toEqual([]);
  return app;
}

// Resolves to the app that is running after the step, and to the models that its data may equal.
async function runStep({ actionName, fault }, context) {
  const { app, device, data } = context;
  if (actionName === 'restart') return { app: await restartApp(device, fault), candidates: [data] };
  const action = await MODEL_ACTIONS[actionName](context);
  if (!action) return { app, candidates: [data] };

  const { outcome, error, operationCount } = await app.runTask(action.runTask, fault);
  if (outcome === 'stopped') {
    return { app: await restartApp(device), candidates: [data, action.data] };
  }
  if (outcome === 'acknowledged') return { app, candidates: [action.data] };
  if (!fault || fault.operationIndex >= operationCount) throw error;
  return { app, candidates: [data] };
}

async function runSequence(steps) {
  console.warn.mockClear();
  const device = createFakeDrivers();
  const backups = [];
  let app = await startApp(device);
  let data = EMPTY_DATA;
  for (const [index, step] of [...steps, { actionName: 'restart' }].entries()) {
    const context = { app, device, data, backups, seed: step.seed, label: `Step ${index}` };
    const result = await runStep(step, context);
    app = result.app;
    data = await describeData(device.drivers, app.recordStore.getState());
    const isExpected = result.candidates.some(
      (candidate) => JSON.stringify(candidate) === JSON.stringify(data),
    );
    // Comparing text is faster than toContainEqual, which only prints the diff of a mismatch.
    if (!isExpected) expect(result.candidates).toContainEqual(data);
  }
}

test(
  'random sequences with failures and stops lose nothing acknowledged and no image',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(arbitraryStep, { minLength: 1, maxLength: 30, size: 'max' }),
        runSequence,
      ),
      { seed: SEED, numRuns: SEQUENCE_COUNT + EXAMPLES.length, examples: EXAMPLES },
    ),
  TIMEOUT_MS,
);
