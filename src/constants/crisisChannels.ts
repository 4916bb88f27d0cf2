export const EMERGENCY_NUMBER = '911';

/** A TTY user dials the relay service, then the crisis line's number. */
export const TTY_RELAY_NUMBER = '711';

/** The Veterans Crisis Line from outside the United States, by region. */
export const OVERSEAS_LINES = [
  { region: 'Europe', phoneText: '+1 844-702-5495' },
  { region: 'Pacific', phoneText: '+1 844-702-5493' },
  { region: 'Central Command', phoneText: '+1 855-422-7719' },
  { region: 'Africa', phoneText: '+1 888-482-6054' },
  { region: 'Southern Command', phoneText: '+1 866-989-9599' },
];
