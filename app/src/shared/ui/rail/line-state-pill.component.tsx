import type { LineState } from '@ttr/contract';
import { useCommonT } from '../../i18n';
import type { Tone } from '../../theme';
import type { IconName } from '../basics/icon.component';
import { Tag } from '../basics/tag.component';

export const STATE_LOOKS: Record<
  LineState | 'silent',
  { tone: Tone; icon: IconName }
> = {
  normal: { tone: 'success', icon: 'checkmark-circle' },
  delay: { tone: 'warning', icon: 'alert-circle' },
  suspended: { tone: 'danger', icon: 'close-circle' },
  resumed: { tone: 'primary', icon: 'play-circle' },
  info: { tone: 'primary', icon: 'information-circle' },
  silent: { tone: 'neutral', icon: 'help-circle' },
};

interface Props {
  status: { state: LineState; silent?: boolean };
}

export function LineStatePill({ status: { state, silent } }: Props) {
  const t = useCommonT();
  const shown = silent && state === 'normal' ? 'silent' : state;
  return <Tag label={t(`state.${shown}`)} {...STATE_LOOKS[shown]} />;
}
