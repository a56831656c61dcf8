import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, PropsWithChildren } from 'react';
import { modules } from '../modules';
import { isTabRoot, type TabRoot } from '../shared/navigation';
import { ErrorBoundary } from '../shared/ui';

const Stack = createNativeStackNavigator();

const screens = modules.flatMap(module =>
  Object.entries<ComponentType>(module.screens),
);

const guarded = ({ children }: PropsWithChildren) => (
  <ErrorBoundary>{children}</ErrorBoundary>
);

/** A tab holds its own root and every detail screen, so that the tab bar never goes away. */
export function TabStack({ root }: { root: TabRoot }) {
  if (!screens.some(([name]) => name === root)) return null;
  return (
    <Stack.Navigator
      initialRouteName={root}
      screenOptions={{ headerShown: false }}
      screenLayout={guarded}
    >
      {screens
        .filter(([name]) => name === root || !isTabRoot(name))
        .map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
    </Stack.Navigator>
  );
}
