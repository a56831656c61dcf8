import { DAY, MINUTE, SECOND } from '@ttr/contract';
import { View } from 'react-native';
import { useNow } from '../../../../core/clock';
import { joinParts, useFormat } from '../../../../shared/format';
import { useCommonT } from '../../../../shared/i18n';
import { Tag, Text } from '../../../../shared/ui';
import { useT } from '../../strings';
import { useStyles } from './freshness.style';

const OUT_OF_DATE_AFTER = 15 * MINUTE;

/** When a count was taken, with a warning once it is too old to rely on. */
export function Freshness({ updatedAt }: { updatedAt: string }) {
  const t = useT();
  const common = useCommonT();
  const format = useFormat();
  const age = useNow(10 * SECOND) - Date.parse(updatedAt);
  const ago =
    age < MINUTE
      ? t('justNow')
      : t('ago', { time: format.duration(Math.floor(age / MINUTE)) });
  return (
    <View style={useStyles().freshness}>
      {age > OUT_OF_DATE_AFTER && (
        <Tag tone="warning" icon="alert-circle" label={t('outOfDate')} />
      )}
      <Text variant="caption" colour="muted">
        {joinParts(
          common('updatedAt', { time: format.moment(updatedAt) }),
          age < DAY && ago,
        )}
      </Text>
    </View>
  );
}
