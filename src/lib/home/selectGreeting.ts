/** In descending order of `startHour`. */
const GREETINGS = [
  { startHour: 17, text: 'Good evening' },
  { startHour: 12, text: 'Good afternoon' },
  { startHour: 5, text: 'Good morning' },
];
const NIGHT_GREETING = 'Hello';

/** Returns the greeting for the local `hour` (0–23). It stays neutral in the middle of the night. */
export function selectGreeting(hour: number): string {
  return GREETINGS.find(({ startHour }) => hour >= startHour)?.text ?? NIGHT_GREETING;
}
