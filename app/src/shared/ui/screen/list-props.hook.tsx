import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useOnline } from '../../../core/backend';
import { useTheme } from '../../theme';
import { useStyles } from './screen.style';

/** What makes a list or a scroll view the body of a screen: margins, the keyboard, pull to refresh. */
export function useListProps(onRefresh?: () => unknown) {
  const styles = useStyles();
  const { colours } = useTheme();
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setRefreshing(false);
    }
  }

  return {
    // Lets a keyboard scroll content that has nothing to focus.
    tabIndex: 0,
    contentContainerStyle: styles.content,
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl
        enabled={online}
        refreshing={refreshing}
        onRefresh={() => void refresh()}
        tintColor={colours.muted}
      />
    ),
  } as const;
}
