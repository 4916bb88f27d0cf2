import type { ColorRole } from '@/src/constants/theme';

/** `danger` is for crisis actions, errors and deletion only. */
export type Tone = 'primary' | 'caution' | 'info' | 'danger' | 'neutral';

export const TONE_STYLES: Record<Tone, { containerClass: string; color: ColorRole }> = {
  primary: { containerClass: 'bg-primary-container', color: 'primary' },
  caution: { containerClass: 'bg-caution-container', color: 'caution' },
  info: { containerClass: 'bg-info-container', color: 'info' },
  danger: { containerClass: 'bg-danger-container', color: 'danger' },
  neutral: { containerClass: 'bg-surface-muted', color: 'foregroundSecondary' },
};
