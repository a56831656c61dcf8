import { View } from 'react-native';
import { useCommonT } from '../../i18n';
import { Shimmer } from './shimmer.component';
import { useStyles } from './states.style';

export function Skeleton({ rows = 4 }: { rows?: number }) {
  const styles = useStyles();
  const t = useCommonT();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <Shimmer>
        <View>
          {Array.from({ length: rows }, (_, row) => (
            <View key={row} style={styles.bone} />
          ))}
        </View>
      </Shimmer>
    </View>
  );
}
