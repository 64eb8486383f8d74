import type { IconName, Tone } from '@/constants';

export const toneIcons: Record<Tone, IconName> = {
  neutral: 'info',
  info: 'info',
  warning: 'warning',
  transit: 'local-shipping',
  success: 'check-circle',
  danger: 'error',
};
