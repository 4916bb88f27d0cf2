import type { Session } from '@/src/types/session';

const HELPED_SUMMARIES = ['Didn’t help', 'Helped a little', 'Helped a lot', 'Helped fully'];

export function formatHelped(helped: Session['helped']): string {
  return HELPED_SUMMARIES[helped ?? -1] ?? 'Not rated';
}
