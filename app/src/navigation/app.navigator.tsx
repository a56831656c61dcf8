import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useCommonT } from '../shared/i18n';
import {
  flushQueuedNavigation,
  navigationRef,
  TAB_ROOTS,
  tabOf,
} from '../shared/navigation';
import { useTheme } from '../shared/theme';
import { linking } from './linking';
import { TabBar } from './tab-bar.component';
import { TabStack } from './tab-stack.navigator';

const Tabs = createBottomTabNavigator();

export function AppNavigator() {
  const t = useCommonT();
  const { dark, colours } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colours.page },
    }),
    [dark, colours],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t('appName') }}
      onReady={flushQueuedNavigation}
    >
      <Tabs.Navigator
        detachInactiveScreens
        screenOptions={{ headerShown: false }}
        tabBar={props => <TabBar {...props} />}
      >
        {TAB_ROOTS.map(root => (
          <Tabs.Screen key={root} name={tabOf(root)}>
            {() => <TabStack root={root} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
