import type { CarCrowding as Level } from '@ttr/contract';
import { View } from 'react-native';
import { TONES, type Tone } from '../../../../shared/theme';
import { CarStrip, Text } from '../../../../shared/ui';
import { crowdingInWords } from '../../rules/crowding-words';
import { useT } from '../../strings';
import { useStyles } from './car-crowding.style';

const TONE_OF: Record<Level, Tone> = {
  low: 'success',
  mid: 'warning',
  high: 'danger',
  unknown: 'neutral',
};

export function CarCrowding({ crowding }: { crowding: readonly Level[] }) {
  const t = useT();
  const styles = useStyles();
  if (crowding.every(level => level === 'unknown')) return null;
  return (
    <View style={styles.crowding}>
      <Text aria-hidden variant="caption" colour="muted">
        {t('crowding')}
      </Text>
      <CarStrip
        label={t('crowding')}
        cars={crowding.map((level, i) => ({
          number: i + 1,
          tone: TONE_OF[level],
        }))}
      />
      <View style={styles.legend}>
        {crowdingInWords(crowding, t).map(({ level, words }) => (
          <Text
            key={level}
            variant="caption"
            colour={TONES[TONE_OF[level]].ink}
          >
            {words}
          </Text>
        ))}
      </View>
    </View>
  );
}
