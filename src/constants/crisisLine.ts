/**
 * Bundled, not stored, so that the crisis actions survive a storage failure and an update can
 * correct them. A text to 988 reaches the general line, hence the separate `textNumber`.
 */
export const CRISIS_LINE = {
  name: 'Veterans Crisis Line',
  callNumber: '988',
  callInstruction: '988, then press 1',
  /** For wrapping text on screen. Documents use `callInstruction`, which has no no-break space. */
  callLabel: 'Call 988, then press\u00a01',
  /** Spaced so that a screen reader reads digits, not "nine hundred eighty-eight". */
  spokenCallInstruction: '9 8 8, then press 1',
  textNumber: '838255',
  spokenTextNumber: '8 3 8 2 5 5',
  presetText: 'I would like to talk with someone.',
  chatUrl: 'https://www.veteranscrisisline.net/get-help-now/chat/',
};
