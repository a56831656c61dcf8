import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import type { Tone } from '../../theme';
import { Icon, type IconName } from '../basics/icon.component';
import { Text } from '../basics/text.component';
import { useStyles } from './toast.style';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
};

/** Clears the tab bar and a fixed action bar. */
const ABOVE_BARS = 144;

type Shown = ToastConfigParams<{ tone?: Tone }>;

function Message({ text1, props: { tone = 'neutral' }, isVisible }: Shown) {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <View role="status" style={styles.toast}>
      <Icon name={ICONS[tone]} size={20} colour="card" />
      <Text variant="secondary" colour="card" style={styles.message}>
        {text1}
      </Text>
    </View>
  );
}

const config = { message: (shown: Shown) => <Message {...shown} /> };

export function ToastHost() {
  return (
    <Toast
      config={config}
      type="message"
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + ABOVE_BARS}
      visibilityTime={3500}
    />
  );
}

export function showToast(message: string, tone: Tone = 'success'): void {
  Toast.show({ type: 'message', text1: message, props: { tone } });
  AccessibilityInfo.announceForAccessibility(message);
}
