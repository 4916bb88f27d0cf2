import { createCardHtml } from '@/src/lib/emergencyCard/createCardHtml';
import { getCardContent } from '@/src/lib/emergencyCard/getCardContent';
import { EMPTY_EMERGENCY_CARD } from '@/src/types/emergencyCard';

const createHtml = (fields) =>
  createCardHtml(getCardContent({ ...EMPTY_EMERGENCY_CARD, ...fields }));

test.each(Object.keys(EMPTY_EMERGENCY_CARD))('markup in %s stays text', (fieldName) => {
  const html = createHtml({ [fieldName]: '<script>a&b</script>' });

  expect(html).toContain('&lt;script&gt;a&amp;b&lt;/script&gt;');
  expect(html).not.toContain('<script');
});

test('emoji and line breaks come out as typed', () => {
  const html = createHtml({ calmingMethods: 'My dog 🐕‍🦺\n\n  Cold water' });

  expect(html).toContain('>My dog 🐕‍🦺\n\n  Cold water</p>');
  expect(html).toContain('section p { white-space: pre-wrap; }');
});

test('a card with nothing filled in still carries the crisis line', () => {
  expect(createHtml({})).toContain('Call 988, then press 1 · Text\u00a0838255');
});
