import * as fc from 'fast-check';

import { SAMPLE_LABELS } from '@/dev/scenarios/sampleLabels';
import { createLabelReview } from '@/src/lib/labels/createLabelReview';
import { parseLabel } from '@/src/lib/labels/parseLabel';
import { toProductForm, validateProductForm } from '@/src/lib/products/productForm';
import { createLines } from '@/test/support/labelLines';

function readFields(...texts) {
  const entries = Object.entries(parseLabel(createLines(...texts)));
  return Object.fromEntries(entries.filter(([, value]) => value !== null));
}

test.each([
  [
    'flower',
    { strain: 'Blue Dream', type: 'hybrid', thcPct: 21.4, cbdPct: 0.08, terpenesPct: 2.1 },
  ],
  ['edible', { type: 'indica', thcMg: 5, cbdMg: 10 }],
  ['vape', { strain: 'Tangie', thcPct: 78.2 }],
  ['receipt', {}],
])('reads the sample %s label', (labelName, expected) => {
  expect(readFields(...SAMPLE_LABELS[labelName])).toEqual(expected);
});

test.each([
  ['mg/g is converted', ['THC 4,2 mg/g (THC total 187 mg/g)'], { thcPct: 18.7 }],
  ['a percentage beside its mg/g needs no unit', ['THC  0.01  18.7  187.0'], { thcPct: 18.7 }],
  ['package mg is not divided', ['Gummies', 'THC 100 mg per package', '10 servings'], {}],
  ['a single serving is the package', ['Seltzer', 'THC 5 mg', 'Single serving'], { thcMg: 5 }],
  ['a 1 mL serving uses mg/mL', ['Tincture', 'Serving: 1 mL', 'CBD 20 mg/mL'], { cbdMg: 20 }],
  ['mg/mL alone is no serving', ['Tincture', 'CBD 20 mg/mL'], {}],
  ['a vape has no serving', ['Vape', 'THC 80%', 'THC 4 mg per dose'], { thcPct: 80 }],
  ['ND on an edible is 0 mg', ['Gummies', 'THC 5 mg each', 'CBD ND'], { thcMg: 5, cbdMg: 0 }],
  ['a trace of THC without its acid is dropped', ['D9-THC 0.6%', 'TliGA 24%'], {}],
  ['conflicting values are dropped', ['THC 20%', 'THC 26%'], {}],
  ['a value above 100% is dropped', ['THC 214%', 'CBD 1%'], { cbdPct: 1 }],
  ['a sum above 100% is dropped', ['THC 80%', 'CBD 70%'], {}],
  ['terpenes beyond any flower are dropped', ['THC 20%', 'Terpenes 14%'], { thcPct: 20 }],
])('%s', (_title, texts, expected) => {
  expect(readFields(...texts)).toEqual(expected);
});

test('the review offers each line with a word once', () => {
  const review = createLabelReview(createLines('Night Owl', '| 7', 'Night Owl', 'THC 20%'));

  expect(review.nameOptions).toEqual(['Night Owl', 'THC 20%']);
});

test('arbitrary lines give values that the editor accepts', () => {
  const keywords =
    'THC,Total THC,THCA,D9-THC,CBD,CBDA,Terpenes,%,mg,mg/g,per serving,Gummies,Strain:,Kush,(H),ND,<,-,|,\n';
  const fragment = fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...keywords.split(',')) },
    { weight: 3, arbitrary: fc.nat(1500).map((value) => `${value / 10}%`) },
    { weight: 2, arbitrary: fc.nat(3000).map((value) => `${value} mg`) },
    { weight: 1, arbitrary: fc.double().map(String) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 100 }) },
  );
  const coordinate = fc.oneof(fc.nat(400), fc.double());
  const line = fc.record(
    {
      text: fc.array(fragment, { maxLength: 6 }).map((fragments) => fragments.join(' ')),
      frame: fc.record({ x: coordinate, y: coordinate, width: coordinate, height: coordinate }),
    },
    { requiredKeys: ['text'] },
  );

  fc.assert(
    fc.property(fc.array(line, { maxLength: 12 }), (lines) => {
      const { values } = createLabelReview(lines);
      expect(validateProductForm(toProductForm(values, true))).toEqual({ isValid: true, values });
    }),
    { seed: 20270110, numRuns: 2000 },
  );
});
