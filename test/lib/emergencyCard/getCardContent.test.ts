import { getCardContent } from '@/src/lib/emergencyCard/getCardContent';
import { EMPTY_EMERGENCY_CARD } from '@/src/types/emergencyCard';

const getContent = (fields) => getCardContent({ ...EMPTY_EMERGENCY_CARD, ...fields });

test.each([
  ['calmingMethods', 'What calms me'],
  ['safePlace', 'My safe place'],
  ['doNotDo', 'Please don’t'],
  ['contactName', 'Who to call'],
  ['contactPhone', 'Who to call'],
  ['conditions', 'Conditions'],
  ['meds', 'Medications'],
])('%s alone gives the one section "%s"', (fieldName, heading) => {
  expect(getContent({ [fieldName]: 'Text' }).sections).toEqual([{ heading, text: 'Text' }]);
});

test.each([' ', '\n\t\n', '\u00a0', ' \u200b '])(
  'a card with only %j in each field is empty',
  (text) => {
    const fields = Object.keys(EMPTY_EMERGENCY_CARD).map((fieldName) => [fieldName, text]);

    expect(getContent(Object.fromEntries(fields))).toMatchObject({
      overline: null,
      title: 'How to help me',
      sections: [],
      isEmpty: true,
    });
  },
);

test('a name becomes the title', () => {
  expect(getContent({ name: ' Sam ' })).toMatchObject({
    overline: 'How to help me',
    title: 'Sam',
    isEmpty: false,
  });
});

test('the contact’s name and number share a section', () => {
  const { sections } = getContent({ contactName: 'Alex', contactPhone: '(202) 555-0142 ext. 3' });

  expect(sections).toEqual([{ heading: 'Who to call', text: 'Alex · (202) 555-0142 ext. 3' }]);
});
