import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import { useTheme, type Colour } from '../../theme';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  colour?: Colour;
  /** A colour from outside the theme, such as a line's. */
  tint?: string;
}

/** Decoration only: whatever it means is also said in words. */
export function Icon({ name, size = 22, colour = 'muted', tint }: Props) {
  const { colours } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tint ?? colours[colour]}
    />
  );
}
