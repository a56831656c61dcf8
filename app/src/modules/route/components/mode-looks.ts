import type { Mode } from '@ttr/contract';
import type { IconName } from '../../../shared/ui';

export const ON_MODE_FILL = '#ffffff';

/** Each fill carries white text at 4.5:1, and stands out on light and dark cards alike. */
export const MODE_LOOKS: Record<Mode, { icon: IconName; fill: string }> = {
  rail: { icon: 'train', fill: '#2563c4' },
  bus: { icon: 'bus', fill: '#1b7f45' },
  air: { icon: 'airplane', fill: '#7d4bc9' },
  bike: { icon: 'bicycle', fill: '#b5500c' },
};
