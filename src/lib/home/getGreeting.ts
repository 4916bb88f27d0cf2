/** Returns the greeting for the local `hour` (0–23). It stays neutral in the middle of the night. */
export function getGreeting(hour: number): string {
  if (hour < 5) return 'Hello';
  if (hour < 12) return 'Good morning';
  if (hour < 17) return 'Good afternoon';
  return 'Good evening';
}
