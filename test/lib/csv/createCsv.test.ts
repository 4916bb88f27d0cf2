import Papa from 'papaparse';

import { createCheckInsCsv } from '@/src/lib/csv/createCheckInsCsv';
import { createSessionsCsv } from '@/src/lib/csv/createSessionsCsv';
import { createCheckIn, createProduct, createSession } from '@/test/support/factories';

function parseRows(csv: string) {
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

async function createSessionRow(overrides) {
  const csv = await createSessionsCsv({ sessions: [createSession(overrides)], products: [] });
  return parseRows(csv)[0];
}

test('writes check-ins oldest first, with labels, a byte order mark and CRLF', async () => {
  const checkIns = [
    createCheckIn({
      intrusion: 2,
      alertness: 0,
      triggerIds: ['crowds', 'custom'],
      sleepHours: 6.5,
    }),
    createCheckIn({ date: '2027-01-02', status: 'draft', alertness: null, mood: null }),
  ];
  const triggers = [{ id: 'custom', label: 'Fireworks', custom: true, archived: true }];

  const csv = await createCheckInsCsv({ checkIns, triggers });

  expect(csv.split('\r\n')).toEqual([
    '\uFEFFDate,Status,Symptom total (0-16),Intrusion (0-4),Avoidance (0-4),Mood & thinking (0-4),Alertness (0-4),Mood (1-5),Mood,Hours slept,Sleep quality (1-5),Sleep quality,Nightmares noted,Triggers,Note',
    '2027-01-02,Unfinished,,1,1,1,,,,7,3,Fair,No,,',
    '2027-01-10,Complete,4,2,1,1,0,3,Okay,6.5,3,Fair,No,Crowds | Fireworks,',
    '',
  ]);
});

test('writes a session with its product, labels and local time', async () => {
  const product = createProduct();
  const session = createSession({
    productId: product.id,
    startedAt: '2027-01-09T23:30:00-08:00',
    conditionIds: ['chronic-pain', 'nightmares'],
    effectIds: ['less-pain'],
    sideEffectIds: ['felt-unsafe'],
    helped: 0,
  });

  const csv = await createSessionsCsv({ sessions: [session], products: [product] });

  expect(csv.split('\r\n')[1]).toBe(
    '2027-01-09,23:30,UTC-08:00,Harlequin,Sativa,6.2,9.8,,,,Vape,3 puffs,Chronic pain | Nightmares,Less pain,Felt unsafe,0,Didn’t help,No,',
  );
});

test('orders sessions by their moment across time zones', async () => {
  const sessions = [
    createSession({ startedAt: '2027-01-09T22:00:00-08:00' }),
    createSession({ startedAt: '2027-01-09T23:00:00-05:00' }),
  ];

  const rows = parseRows(await createSessionsCsv({ sessions, products: [] }));

  expect(rows.map((row) => row.Time)).toEqual(['23:00', '22:00']);
});

test('leaves the cells of a missing product and an unrated session empty', async () => {
  const row = await createSessionRow({ productId: 'missing', helped: null });

  expect(row).toMatchObject({ Product: '', 'THC (%)': '', 'Helped (0-3)': '' });
});

test.each(['=1+1', '+1', '- slept\n- ate', '@SUM(A1)', ' =A1', '\t=A1', '=A1\nB', '1/2', '2-3'])(
  'escapes %j, which a spreadsheet would not keep as text',
  async (notes) => {
    expect((await createSessionRow({ notes })).Notes).toBe(`'${notes}`);
  },
);

test.each(['Said "no", twice', 'Line 1\r\nLine 2', 'Café 😴', '1/2 gummy'])(
  'keeps %j unchanged in one cell',
  async (notes) => {
    expect((await createSessionRow({ notes })).Notes).toBe(notes);
  },
);

test('writes each row of a long export once, in order', async () => {
  const amounts = Array.from({ length: 250 }, (_, index) => `${index} g`);
  const sessions = amounts.map((amount) => createSession({ amount }));

  const rows = parseRows(await createSessionsCsv({ sessions, products: [] }));

  expect(rows.map((row) => row.Amount)).toEqual(amounts);
});
