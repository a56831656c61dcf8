import { ActivityIndicator } from 'react-native';
import { useTheme, type Colour } from '../../theme';
import { useStyles } from './basics.style';
import { Icon, type IconName } from './icon.component';
import { Text } from './text.component';
import { Touchable } from './touchable.component';

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: 'filled' | 'outlined' | 'plain';
  icon?: IconName;
  danger?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  danger,
  disabled = false,
  busy = false,
}: ButtonProps) {
  const styles = useStyles();
  const { colours } = useTheme();
  const hue = danger ? 'danger' : 'primary';
  const ink = variant === 'filled' ? 'onPrimary' : hue;
  const plain = variant === 'plain';

  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        plain ? styles.plain : [styles.boxed, { borderColor: colours[hue] }],
        variant === 'filled' && { backgroundColor: colours[hue] },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[ink]} />
      ) : (
        icon && <Icon name={icon} size={plain ? 16 : 20} colour={ink} />
      )}
      <Text
        bold
        centred
        variant={plain ? 'secondary' : 'body'}
        colour={ink}
        style={styles.shrinking}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Action {
  icon: IconName;
  colour?: Colour;
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  colour = 'accent',
  size = 24,
  ...rest
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable {...rest} aria-label={label} style={styles.iconButton}>
      <Icon name={icon} size={size} colour={colour} />
    </Touchable>
  );
}
