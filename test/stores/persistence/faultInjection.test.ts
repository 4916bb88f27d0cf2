import * as fc from 'fast-check';

import { createFakeStorage } from '@/dev/fakes/fakeStorage';
import { checkInStore } from '@/src/stores/checkInStore';
import { flushJournal } from '@/src/stores/persistence/journalPersistence';
import { productStore } from '@/src/stores/productStore';
import { sessionStore } from '@/src/stores/sessionStore';
import { useStorageStatusStore } from '@/src/stores/storageStatusStore';
import { reopenJournal } from '@/test/support/reopenJournal';

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 200);
const STORES = [checkInStore, productStore, sessionStore];
const KEY_PATTERNS = [/./, /^sessions/, /^products/, /2027-01$/];

/** A record is reduced to its id and a revision; a state maps `<store>/<id>` to the revision. */
function readState() {
  return new Map(
    STORES.flatMap((store) =>
      store.getData().map(({ id, revision }) => [`${store.name}/${id}`, revision]),
    ),
  );
}

function createRecord(index, revision) {
  const date = `2027-0${(index % 3) + 1}-1${index}`;
  return { id: String(index), date, createdAt: `${date}T12:00:00Z`, revision };
}

const target = { store: fc.nat(STORES.length - 1), index: fc.nat(5) };
const keyPattern = fc.constantFrom(null, null, ...KEY_PATTERNS);
const stepArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.record({ type: fc.constant('save'), ...target }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('remove'), ...target }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('wait'), tickCount: fc.nat(12) }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('flush') }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('failWrites'), keyPattern }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('restart'), keyPattern }) },
);

/**
 * The model: `confirmed` is the state at the last successful flush or load, and `pending` lists
 * the revisions (undefined for a removal) that each record has had since.
 */
async function runSequence(steps) {
  let storage = createFakeStorage();
  let confirmed = new Map();
  let pending = new Map();
  await reopenJournal(storage);

  const isLoaded = () => useStorageStatusStore.getState().loadStatus === 'ready';

  function recordEdit({ store, index }, revision) {
    const key = `${STORES[store].name}/${index}`;
    if (isLoaded()) pending.set(key, [...(pending.get(key) ?? []), revision]);
  }

  function confirmState() {
    confirmed = readState();
    pending = new Map();
  }

  async function checkFlush() {
    const isStored = await flushJournal();
    const { hasWriteFailure } = useStorageStatusStore.getState();
    expect(isStored || hasWriteFailure || !isLoaded()).toBe(true);
    if (isStored) confirmState();
  }

  /** The copy of the values is the force-quit: writes still in flight never reach it. */
  async function checkRestart(failingKeyPattern) {
    storage = createFakeStorage(new Map(storage.values));
    storage.isReadFailing = (key) => failingKeyPattern?.test(key) ?? false;
    const hasReadFailure = [...storage.values.keys()].some(storage.isReadFailing);
    await reopenJournal(storage);

    expect(isLoaded()).toBe(!hasReadFailure);
    if (hasReadFailure) return;
    const loaded = readState();
    for (const key of new Set([...confirmed.keys(), ...loaded.keys()])) {
      expect([confirmed.get(key), ...(pending.get(key) ?? [])]).toContain(loaded.get(key));
    }
    confirmState();
  }

  for (const [revision, step] of steps.entries()) {
    switch (step.type) {
      case 'save':
        STORES[step.store].saveRecord(createRecord(step.index, revision));
        recordEdit(step, revision);
        break;
      case 'remove':
        STORES[step.store].removeRecord(createRecord(step.index, revision));
        recordEdit(step, undefined);
        break;
      case 'wait':
        for (let tick = 0; tick < step.tickCount; tick += 1) await Promise.resolve();
        break;
      case 'flush':
        await checkFlush();
        break;
      case 'failWrites':
        storage.isWriteFailing = (key) => step.keyPattern?.test(key) ?? false;
        break;
      case 'restart':
        await checkRestart(step.keyPattern);
        break;
    }
  }
  await checkFlush();
  await checkRestart(null);
}

test('every successful write survives, and no failure is silent', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }), runSequence),
    { seed: 20270110, numRuns: SEQUENCE_COUNT },
  );
});
