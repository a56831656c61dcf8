import { View } from 'react-native';
import { useMeta } from '../../directory';
import { useCommonT } from '../../i18n';
import { Text } from '../basics/text.component';
import { useStyles } from './screen.style';

/** Says so while the stand-in answers, lest anyone travel by its times. */
export function SampleStrip() {
  const styles = useStyles();
  const t = useCommonT();
  if (!useMeta().data?.standIn) return null;
  return (
    <View style={styles.sampleStrip}>
      <Text
        centred
        variant="caption"
        colour="primary"
        maxFontSizeMultiplier={1.2}
      >
        {t('sampleTimetable')}
      </Text>
    </View>
  );
}
