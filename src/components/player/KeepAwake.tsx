import { useKeepAwake } from 'expo-keep-awake';

// Releasing the lock rejects if Android has already destroyed the activity.
const KEEP_AWAKE_OPTIONS = { suppressDeactivateWarnings: true };

/** Keeps the screen on while it is mounted. */
export function KeepAwake(): null {
  useKeepAwake(undefined, KEEP_AWAKE_OPTIONS);
  return null;
}
