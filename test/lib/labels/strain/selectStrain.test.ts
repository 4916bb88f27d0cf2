import { groupRows } from '@/src/lib/labels/rows/groupRows';
import { selectStrain } from '@/src/lib/labels/strain/selectStrain';
import { createFramedLine, createRows } from '@/test/support/labelLines';

describe('selectStrain', () => {
  test.each([
    [['Fernway', 'Strain: Night Owl Batch: 7731']],
    [['Cultivar', 'Night Owl', 'Fernway']],
    [['Fernway', 'Night Owl', 'Indica']],
    [['Night Owl', 'Fernway Farms']],
    [['Fernway - Night Owl - 7g']],
    [['Fernway - Night', 'Owl - 7g']],
    [['Fernway', 'Whole Flower 3.5g - Night Owl (Indica)']],
    [['Fernway Night Owl (I) Flower 3.5g']],
    [['Fernway Hill Night Owl Pre-Roll', 'Fernwav Hill LLC']],
    [['Fernway', 'NightOwl', 'Lineage: Sour Kush x Lemon Haze']],
    [['Night Owl', 'Keep out of reach of children', 'IHIMN']],
    [['Fernway', 'Night Owl', 'Living Soil Flower']],
    [['Fernway', 'Night Owl Flower', 'Packaged by Oak Holdings']],
    [['Fernway', 'Sugar Wax', 'Night Owl']],
    [['Fernway', 'Hand Picked Flower', 'Night Owl (I)']],
    [['Fernway', 'Night Owl 3 x 0.5g Pre-Rolls']],
    [['Sundae', 'Night Owl', 'Hybrid']],
    [['Fernway Buds', 'Retailer Lic #104', 'Night Owl', 'Sativa']],
    [['Fernway', '12 Cherry Lane', 'Night Owl']],
  ])('finds the name in %j', (texts) => {
    expect(selectStrain(createRows(...texts), { form: 'inhaled' })).toBe('Night Owl');
  });

  test.each(['RS-11', 'Project #4', "Devil's Fruit", 'Gravel Road'])(
    'keeps every character of %j',
    (name) => {
      expect(selectStrain(createRows('Fernway', name, 'Hybrid'), { form: 'inhaled' })).toBe(name);
    },
  );

  test('takes a cross for the name in a title with a weight', () => {
    const rows = createRows('Fernway', 'Night Owl x Lemon Haze - 3.5g');

    expect(selectStrain(rows, { form: 'inhaled' })).toBe('Night Owl x Lemon Haze');
  });

  test('does not join a lowercase brand to the name below it', () => {
    const rows = groupRows([
      createFramedLine('cherry hill', 0, 0, 48),
      createFramedLine('Night Owl', 0, 60, 48),
    ]);

    expect(selectStrain(rows, { form: 'inhaled' })).toBe('Night Owl');
  });

  test('prefers the larger of two names', () => {
    const rows = groupRows([
      createFramedLine('Night Owl', 0, 0, 48),
      createFramedLine('Fernway', 0, 60),
      createFramedLine('THC 20%', 0, 90),
    ]);

    expect(selectStrain(rows, { form: 'inhaled' })).toBe('Night Owl');
  });

  test('joins a title that wraps at one size', () => {
    const rows = groupRows([
      createFramedLine('NIGHT', 0, 0, 48),
      createFramedLine('OWL', 0, 60, 48),
    ]);

    expect(selectStrain(rows, { form: 'inhaled' })).toBe('NIGHT OWL');
  });

  test('does not take a flavor for a strain', () => {
    expect(selectStrain(createRows('Fernway', 'Sour Cherry'), { form: 'ingested' })).toBeNull();
  });

  test('finds no strain on a label that is not for cannabis', () => {
    expect(selectStrain(createRows('Apple Pie'), { form: 'none' })).toBeNull();
  });
});
