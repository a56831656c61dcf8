import type { ReactElement } from 'react';
import './absolute-fill';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import { useTheme } from '../../theme';

export function Shimmer({ children }: { children: ReactElement }) {
  const { colours } = useTheme();
  return (
    <SkeletonPlaceholder
      backgroundColor={colours.raised}
      highlightColor={colours.card}
    >
      {children}
    </SkeletonPlaceholder>
  );
}
