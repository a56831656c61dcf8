import 'react-native';

declare module 'react-native' {
  /** react-native-web turns this into the heading's level; phones ignore it. */
  interface TextProps {
    'aria-level'?: number;
  }
}
