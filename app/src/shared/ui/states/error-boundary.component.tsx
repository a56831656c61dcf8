import { Component, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useCommonT } from '../../i18n';
import { goBack, navigationRef } from '../../navigation';
import { Button } from '../basics/button.component';
import { ErrorState } from './empty-state.component';
import { useStyles } from './states.style';

function Crash({ onRetry }: { onRetry: () => void }) {
  const t = useCommonT();
  return (
    <View style={useStyles().crash}>
      <ErrorState title={t('crashed')} onRetry={onRetry} />
      {navigationRef.isReady() && navigationRef.canGoBack() && (
        <Button variant="plain" label={t('back')} onPress={goBack} />
      )}
    </View>
  );
}

interface Props extends PropsWithChildren {
  /** For work that draws nothing. */
  silent?: boolean;
}

/** Keeps a fault in one part from blanking the whole app. */
export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    if (this.props.silent) return null;
    return <Crash onRetry={() => this.setState({ failed: false })} />;
  }
}
