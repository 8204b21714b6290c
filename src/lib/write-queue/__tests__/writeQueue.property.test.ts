import {
  array,
  assert,
  asyncProperty,
  constant,
  constantFrom,
  integer,
  oneof,
  record,
  boolean,
} from 'fast-check';

import { createNetworkError } from '../../../../tests/support/createTestDevice';
import { retryItem } from '..';
import {
  createCommentWrite,
  createPostWrite,
  createQueueHarness,
  createResponseError,
} from './createQueueHarness';

const RESPONSE_DELAY_MS = 2_000;
const MAX_BACKOFF_MS = 30_000;

const delayResponse = (response) =>
  new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, response));
const rejectWithStatus = (status) => Promise.reject(createResponseError(status, 'internal_error'));

/** What can happen to one request. `send` makes the server commit it. */
const FAULTS = {
  none: (send) => send(),
  slowResponse: (send) => send().then(delayResponse),
  lostRequest: () => Promise.reject(createNetworkError()),
  droppedResponse: (send) => send().then(() => Promise.reject(createNetworkError())),
  internalError: () => rejectWithStatus(500),
  unavailable: () => rejectWithStatus(503),
  proxyPage: async () => ({ status: 200, headers: {}, data: '<h1>Wi-Fi</h1>' }),
  internalErrorAfterCommit: (send) => send().then(() => rejectWithStatus(500)),
  gatewayErrorAfterCommit: (send) => send().then(() => rejectWithStatus(502)),
};

const stepArbitrary = oneof(
  record({ type: constant('write'), photoCount: constant(null) }),
  record({ type: constant('write'), photoCount: integer({ min: 0, max: 2 }) }),
  record({ type: constant('connectivity'), isOnline: boolean() }),
  record({ type: constant('wait'), durationMs: integer({ min: 0, max: 5_000 }) }),
  record({ type: constant('restart') }),
);

/** Runs `steps`, sends what is left, and returns the rows that were written and that arrived. */
async function runSchedule(steps, faultNames) {
  const harness = await createQueueHarness();
  const { photos } = harness.device.services;
  const remainingFaultNames = [...faultNames];
  const expectedRows = [];
  photos.selectionCount = Infinity;
  harness.device.intercept = (_request, send) =>
    FAULTS[remainingFaultNames.shift() ?? 'none'](send);

  for (const [index, step] of steps.entries()) {
    if (step.type === 'write') {
      const body = `Write ${index}`;
      const photoNames = await photos.pickPhotos(step.photoCount ?? 0);
      expectedRows.push({ body, photoNames });
      void harness.submit(
        step.photoCount === null ? createCommentWrite(body) : createPostWrite(body, photoNames),
      );
    }
    if (step.type === 'connectivity') await harness.setOnline(step.isOnline);
    if (step.type === 'restart') await harness.restart();
    await jest.advanceTimersByTimeAsync(step.durationMs ?? 0);
  }

  const retriedBodies = new Set();
  await harness.setOnline(true);
  for (let round = 0; harness.getItems().length > 0 && round <= faultNames.length; round++) {
    for (const item of harness.getItems().filter(({ failure }) => failure)) {
      retriedBodies.add((item.write.post ?? item.write.comment).body);
      await harness.store.dispatch(retryItem(item));
    }
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS + RESPONSE_DELAY_MS);
  }
  const leftovers = [...harness.getItems(), ...photos.storedNames];
  harness.stop();
  jest.clearAllTimers();
  jest.clearAllMocks();

  const actualRows = harness.server.rows.map(({ body, photoNames }) => ({ body, photoNames }));
  return { actualRows, expectedRows, retriedBodies, leftovers };
}

test('every write arrives once, with its photos, and in order unless it failed first', async () => {
  jest.useFakeTimers();

  await assert(
    asyncProperty(
      array(stepArbitrary, { minLength: 3, maxLength: 12, size: 'max' }),
      array(constantFrom(...Object.keys(FAULTS)), { maxLength: 20, size: 'max' }),
      async (steps, faultNames) => {
        const { actualRows, expectedRows, retriedBodies, leftovers } = await runSchedule(
          steps,
          faultNames,
        );
        const sortRows = (rows) =>
          rows.toSorted((first, second) => first.body.localeCompare(second.body));
        const omitRetriedRows = (rows) => rows.filter(({ body }) => !retriedBodies.has(body));

        expect(sortRows(actualRows)).toEqual(sortRows(expectedRows));
        expect(omitRetriedRows(actualRows)).toEqual(omitRetriedRows(expectedRows));
        expect(leftovers).toEqual([]);
      },
    ),
    { numRuns: 1_000, seed: 20270108 },
  );
}, 600_000);
