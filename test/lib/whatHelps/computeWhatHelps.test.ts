import { countConditions } from '@/src/lib/insights/countConditions';
import { computeWhatHelps } from '@/src/lib/whatHelps/computeWhatHelps';
import { describeRowSource, listRowDetails } from '@/src/lib/whatHelps/describeWhatHelps';
import type { WhatHelpsQuery } from '@/src/lib/whatHelps/rowKeys';
import { summarizeWhatHelps } from '@/src/lib/whatHelps/summarizeWhatHelps';
import type { Product } from '@/src/types/product';
import { createProduct, createSession } from '@/test/support/factories';

const QUERY: WhatHelpsQuery = {
  conditionId: 'chronic-pain',
  range: { startDate: '2027-01-01', endDate: '2027-01-31' },
  grouping: 'product',
};

function createRatedSessions(product: Product, ratings: (number | null)[], overrides = {}) {
  return ratings.map((helped) => createSession({ productId: product.id, helped, ...overrides }));
}

describe('ratio', () => {
  test('ratings of "a lot" and "fully" count as helped, and unrated sessions are left out', () => {
    const product = createProduct();
    const sessions = createRatedSessions(product, [0, 1, 2, 2, 3, null]);

    expect(computeWhatHelps(sessions, [product], QUERY)).toMatchObject([
      { name: 'Harlequin', helpedCount: 3, ratedCount: 5, sessionCount: 6 },
    ]);
  });

  test.each([{ conditionIds: ['anxiety'] }, { startedAt: '2026-12-31T23:30:00-08:00' }])(
    'a session with %j does not match the query',
    (overrides) => {
      expect(computeWhatHelps([createSession(overrides)], [], QUERY)).toEqual([]);
    },
  );

  test('a null range matches every date', () => {
    const sessions = [createSession({ startedAt: '2017-03-01T08:00:00-08:00' }), createSession()];

    expect(computeWhatHelps(sessions, [], { ...QUERY, range: null })).toMatchObject([
      { sessionCount: 2 },
    ]);
  });

  test('rows are ordered by share, and those with fewer than 3 ratings come last', () => {
    const products = ['Few', 'Low', 'High'].map((strain) => createProduct({ strain }));
    const sessions = [
      ...createRatedSessions(products[0], [3, 3, null]),
      ...createRatedSessions(products[1], [2, 2, 2, 0, 0, 0]),
      ...createRatedSessions(products[2], [2, 2, 0]),
    ];

    expect(computeWhatHelps(sessions, products, QUERY)).toMatchObject([
      { name: 'High', isComparable: true },
      { name: 'Low', isComparable: true },
      { name: 'Few', isComparable: false },
    ]);
  });
});

describe('grouping', () => {
  test.each(['blue dream', ' BLUE  DREAM ', 'BlueDream'])(
    'a batch named "%s" shares the row of the latest one',
    (strain) => {
      const products = [createProduct({ strain: 'Blue Dream' }), createProduct({ strain })];
      const sessions = [
        ...createRatedSessions(products[0], [2], { startedAt: '2027-01-05T08:00:00-08:00' }),
        ...createRatedSessions(products[1], [2], { startedAt: '2027-01-04T08:00:00-08:00' }),
      ];

      expect(computeWhatHelps(sessions, products, QUERY)).toMatchObject([
        { name: 'Blue Dream', batchCount: 2, sessionCount: 2 },
      ]);
    },
  );

  test('unnamed products do not share a row', () => {
    const products = [createProduct({ strain: '' }), createProduct({ strain: '' })];
    const sessions = products.flatMap((product) => createRatedSessions(product, [2]));

    expect(computeWhatHelps(sessions, products, QUERY)).toHaveLength(2);
  });

  test('sessions without a stored product share a row', () => {
    const sessions = [createSession({ productId: null }), createSession({ productId: 'missing' })];

    expect(computeWhatHelps(sessions, [], QUERY)).toMatchObject([
      { name: 'No product noted', sessionCount: 2 },
    ]);
  });

  test('by method, a row spans products', () => {
    const products = [createProduct({ strain: 'One' }), createProduct({ strain: 'Two' })];
    const sessions = [
      ...createRatedSessions(products[0], [3, 0], { method: 'edible' }),
      ...createRatedSessions(products[1], [2], { method: 'edible' }),
      ...createRatedSessions(products[1], [2], { method: 'vape' }),
    ];

    expect(computeWhatHelps(sessions, products, { ...QUERY, grouping: 'method' })).toMatchObject([
      { name: 'Edible', helpedCount: 2, ratedCount: 3 },
      { name: 'Vape', helpedCount: 1, ratedCount: 1 },
    ]);
  });
});

describe('effects', () => {
  test('only the effects of the chosen condition are listed, most frequent first', () => {
    const sessions = [
      createSession({ effectIds: ['less-pain', 'moved-easily'] }),
      createSession({
        conditionIds: ['anxiety', 'chronic-pain'],
        effectIds: ['felt-calmer', 'moved-easily'],
      }),
    ];

    expect(computeWhatHelps(sessions, [], QUERY)[0].effects).toEqual([
      { id: 'moved-easily', count: 2 },
      { id: 'less-pain', count: 1 },
    ]);
  });

  test('the side effects of an unrated session count', () => {
    const sessions = [createSession({ helped: null, sideEffectIds: ['panic'] })];

    expect(computeWhatHelps(sessions, [], QUERY)[0].prioritySideEffects).toEqual([
      { id: 'panic', count: 1 },
    ]);
  });

  test('panic, anger and felt unsafe are listed even when others are more frequent', () => {
    const frequentIds = ['dry-mouth', 'dizziness', 'nausea', 'drowsiness'];
    const sessions = [
      createSession({ sideEffectIds: frequentIds }),
      createSession({ sideEffectIds: [...frequentIds, 'panic', 'anger', 'felt-unsafe'] }),
    ];

    const [row] = computeWhatHelps(sessions, [], QUERY);

    expect(row.prioritySideEffects.map(({ id }) => id)).toEqual(['anger', 'felt-unsafe', 'panic']);
  });
});

describe('wording', () => {
  test('the details list effects, side effects and unrated sessions', () => {
    const sessions = [
      createSession({ effectIds: ['less-pain', 'moved-easily'] }),
      createSession({ effectIds: ['less-pain'], sideEffectIds: ['dry-mouth'], helped: null }),
    ];

    expect(listRowDetails(computeWhatHelps(sessions, [], QUERY)[0])).toEqual([
      'Less pain (2), moved more easily (1)',
      'Side effects: dry mouth (1)',
      '1 session not rated',
    ]);
  });

  test('the potency of several batches is marked as that of the latest', () => {
    const products = [createProduct({ thcPct: 5 }), createProduct({ thcPct: 7 })];
    const sessions = products.flatMap((product) => createRatedSessions(product, [2]));

    expect(describeRowSource(computeWhatHelps(sessions, products, QUERY)[0], true)).toBe(
      'THC 7% · CBD 9.8% (latest of 2 batches)',
    );
  });
});

test('the summary counts a session for each of its conditions', () => {
  const products = ['Low', 'High'].map((strain) => createProduct({ strain }));
  const sessions = [
    ...createRatedSessions(products[0], [2, 0, 0], { conditionIds: ['chronic-pain', 'anxiety'] }),
    ...createRatedSessions(products[1], [3, 3, 0]),
  ];

  expect(
    summarizeWhatHelps(sessions, products, QUERY.range, countConditions(sessions)),
  ).toMatchObject([
    { conditionId: 'chronic-pain', row: { name: 'High', helpedCount: 2, ratedCount: 3 } },
    { conditionId: 'anxiety', row: { name: 'Low', helpedCount: 1, ratedCount: 3 } },
  ]);
});
