import type { LineState } from '@ttr/contract';
import { useCommonT } from '../../i18n';
import type { Tone } from '../../theme';
import type { IconName } from '../basics/icon.component';
import { Tag } from '../basics/tag.component';

export const STATE_LOOKS: Record<
  LineState | 'silent' | 'offHours',
  { tone: Tone; icon: IconName }
> = {
  normal: { tone: 'success', icon: 'checkmark-circle' },
  delay: { tone: 'warning', icon: 'alert-circle' },
  suspended: { tone: 'danger', icon: 'close-circle' },
  resumed: { tone: 'primary', icon: 'play-circle' },
  info: { tone: 'primary', icon: 'information-circle' },
  silent: { tone: 'neutral', icon: 'help-circle' },
  offHours: { tone: 'neutral', icon: 'moon' },
};

interface Props {
  status: { state: LineState; silent?: boolean; offHours?: boolean };
}

export function LineStatePill({ status: { state, silent, offHours } }: Props) {
  const t = useCommonT();
  const doubt = offHours ? 'offHours' : silent ? 'silent' : undefined;
  const shown = state === 'normal' ? (doubt ?? state) : state;
  return <Tag label={t(`state.${shown}`)} {...STATE_LOOKS[shown]} />;
}
