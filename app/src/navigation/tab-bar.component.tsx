import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useCommonT } from '../shared/i18n';
import { TAB_ROOTS } from '../shared/navigation';
import { Icon, Text, Touchable } from '../shared/ui';
import { useStyles } from './tab-bar.style';

const ICONS = {
  RouteSearch: 'navigate',
  StatusList: 'pulse',
  PositionList: 'train',
  StationSearch: 'business',
  More: 'ellipsis-horizontal-circle',
} as const;

function useKeyboardOpen() {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setOpen(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return open;
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const t = useCommonT();
  if (useKeyboardOpen()) return null;

  function press(index: number) {
    const route = state.routes[index];
    if (!route) return;
    // The open tab's stack answers this event by going back to its root.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (index !== state.index) navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TAB_ROOTS.map((root, index) => {
        const open = index === state.index;
        return (
          <Touchable
            key={root}
            role="tab"
            aria-selected={open}
            onPress={() => press(index)}
            style={styles.tab}
          >
            <Icon
              name={open ? ICONS[root] : `${ICONS[root]}-outline`}
              size={24}
              colour={open ? 'accent' : 'muted'}
            />
            <Text
              variant="caption"
              colour={open ? 'primary' : 'muted'}
              maxFontSizeMultiplier={1.1}
            >
              {t(`tab.${root}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
