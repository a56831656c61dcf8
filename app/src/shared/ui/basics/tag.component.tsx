import { View } from 'react-native';
import { TONES, useTheme, type Tone } from '../../theme';
import { useStyles } from './basics.style';
import { Icon, type IconName } from './icon.component';
import { Text } from './text.component';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: Props) {
  const styles = useStyles();
  const { colours } = useTheme();
  const { ink, fill } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colours[fill] }]}>
      {icon && <Icon name={icon} size={14} colour={ink} />}
      <Text bold variant="caption" colour={ink} style={styles.shrinking}>
        {label}
      </Text>
    </View>
  );
}
