import { View } from 'react-native';
import { TONES, useTheme, type Tone } from '../../theme';
import { useStyles } from './basics.style';
import { Button, type Action } from './button.component';
import { Icon, type IconName } from './icon.component';
import { Text } from './text.component';

interface Props {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: Action;
}

/** After more characters than this, the action takes a line of its own. */
const ROOM_BESIDE_ACTION = 60;

export function Notice({ tone, icon, title, message, action }: Props) {
  const styles = useStyles();
  const { colours } = useTheme();
  const { ink, fill } = TONES[tone];
  const long = (title ?? '').length + message.length > ROOM_BESIDE_ACTION;
  return (
    <View style={[styles.notice, { backgroundColor: colours[fill] }]}>
      <View style={[styles.noticeBody, long && styles.wholeLine]}>
        {icon && <Icon name={icon} size={19} colour={ink} />}
        <Text variant="secondary" aria-live="polite" style={styles.shrinking}>
          {title !== undefined && <Text bold>{`${title} `}</Text>}
          {message}
        </Text>
      </View>
      {action && (
        <View style={long && styles.actionBelow}>
          <Button variant="plain" {...action} />
        </View>
      )}
    </View>
  );
}
