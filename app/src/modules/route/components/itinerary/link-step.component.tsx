import { View } from 'react-native';
import { Icon, Text } from '../../../../shared/ui';
import type { Link } from '../../rules/itinerary';
import { linkText, spareText } from '../../wording/route-words';
import { useWords } from '../../wording/words';
import { useStyles } from './itinerary.style';
import { StepRow } from './step-row.component';

export function LinkStep({ link }: { link: Link }) {
  const styles = useStyles();
  const words = useWords();
  const { spareMinutes } = link;
  return (
    <StepRow above="on-foot">
      <View style={styles.inline}>
        <Icon name="walk" size={16} />
        <Text variant="secondary" colour="muted" style={styles.shrinking}>
          {linkText(words, link)}
          {spareMinutes !== undefined && ' · '}
          {spareMinutes !== undefined && (
            <Text colour={spareMinutes > 0 ? 'muted' : 'warning'}>
              {spareText(words, spareMinutes)}
            </Text>
          )}
        </Text>
      </View>
    </StepRow>
  );
}
