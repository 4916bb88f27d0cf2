import { create } from 'zustand';

export type ReminderProblem = 'permissionDenied' | 'scheduleFailed';

/** Holds what kept the latest rebuild from producing a working reminder. */
export const useReminderStatusStore = create<{ problem: ReminderProblem | null }>(() => ({
  problem: null,
}));

export function setReminderProblem(problem: ReminderProblem | null): void {
  useReminderStatusStore.setState({ problem });
}
