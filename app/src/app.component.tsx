import type { Store } from '@reduxjs/toolkit';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { useStyles } from './app.style';
import { queryClient } from './config/query-client';
import { modules } from './modules';
import { AppNavigator } from './navigation/app.navigator';
import { DirectoryUpkeep } from './shared/directory';
import { FormatProvider } from './shared/format';
import { ThemeProvider, useTheme } from './shared/theme';
import { ErrorBoundary, SampleStrip, ToastHost } from './shared/ui';

const backgrounds = [
  DirectoryUpkeep,
  ...modules.flatMap(module => module.Background ?? []),
];

function Frame() {
  const styles = useStyles();
  const { dark } = useTheme();
  return (
    <GestureHandlerRootView style={styles.page}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.page}>
          <SampleStrip />
          <ErrorBoundary>
            <AppNavigator />
          </ErrorBoundary>
        </SafeAreaView>
      </KeyboardAvoidingView>
      {backgrounds.map((Background, index) => (
        <ErrorBoundary silent key={index}>
          <Background />
        </ErrorBoundary>
      ))}
      <ToastHost />
    </GestureHandlerRootView>
  );
}

interface Props {
  store: Store;
  /** Nothing is drawn before what the rider kept has been read back. */
  ready: Promise<unknown>;
}

export function App({ store, ready }: Props) {
  const [isReady, setReady] = useState(false);
  useEffect(() => void ready.then(() => setReady(true)), [ready]);

  return (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <ThemeProvider>
            <FormatProvider>{isReady && <Frame />}</FormatProvider>
          </ThemeProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </Provider>
  );
}
