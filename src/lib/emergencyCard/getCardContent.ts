import { CRISIS_LINE } from '@/src/constants/crisisLine';
import { joinDetails } from '@/src/lib/text/joinDetails';
import type { EmergencyCard } from '@/src/types/emergencyCard';

const CARD_TITLE = 'How to help me';
/** Whitespace, and the zero-width characters that `trim` keeps. */
const BLANK_TEXT = /^[\s\u200b-\u200f\u2060]*$/;

export type CardSection = { heading: string; text: string };

export type CardContent = {
  /** Shown above `title`. Null on a card with no name. */
  overline: string | null;
  title: string;
  sections: CardSection[];
  crisisLine: CardSection & { spokenText: string };
  isEmpty: boolean;
};

/** Returns `text` without surrounding whitespace, or the empty string if nothing in it is visible. */
export function getVisibleText(text: string): string {
  return BLANK_TEXT.test(text) ? '' : text.trim();
}

/** The one source of the preview, the image and the PDF. A blank field has no section. */
export function getCardContent(card: EmergencyCard): CardContent {
  const name = getVisibleText(card.name);
  const contact = joinDetails([card.contactName, card.contactPhone].map(getVisibleText));
  const sections = [
    { heading: 'What calms me', text: getVisibleText(card.calmingMethods) },
    { heading: 'My safe place', text: getVisibleText(card.safePlace) },
    { heading: 'Please don’t', text: getVisibleText(card.doNotDo) },
    { heading: 'Who to call', text: contact },
    { heading: 'Conditions', text: getVisibleText(card.conditions) },
    { heading: 'Medications', text: getVisibleText(card.meds) },
  ].filter(({ text }) => text !== '');

  return {
    overline: name ? CARD_TITLE : null,
    title: name || CARD_TITLE,
    sections,
    crisisLine: {
      heading: CRISIS_LINE.name,
      // The no-break space keeps the number on one line with its verb.
      text: `Call ${CRISIS_LINE.callInstruction} · Text\u00a0${CRISIS_LINE.textNumber}`,
      spokenText: `Call ${CRISIS_LINE.spokenCallInstruction}, or text ${CRISIS_LINE.spokenTextNumber}`,
    },
    isEmpty: name === '' && sections.length === 0,
  };
}
