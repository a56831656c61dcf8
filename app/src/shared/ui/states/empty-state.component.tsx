import { View } from 'react-native';
import type { BackendError } from '../../../core/backend';
import { useCommonT } from '../../i18n';
import { Button, type Action } from '../basics/button.component';
import { Card } from '../basics/card.component';
import { Icon, type IconName } from '../basics/icon.component';
import { Text } from '../basics/text.component';
import { useStyles } from './states.style';

interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyProps) {
  const styles = useStyles();
  return (
    <Card style={styles.empty}>
      <View style={styles.emptyIcon}>
        <Icon name={icon} size={28} colour="accent" />
      </View>
      <Text bold centred aria-live="polite">
        {title}
      </Text>
      {message ? (
        <Text centred variant="secondary" colour="muted">
          {message}
        </Text>
      ) : null}
      {action && (
        <View style={styles.emptyAction}>
          <Button variant="outlined" {...action} />
        </View>
      )}
    </Card>
  );
}

interface ErrorProps {
  error?: BackendError;
  title?: string;
  onRetry: () => unknown;
}

export function ErrorState({ error, title, onRetry }: ErrorProps) {
  const t = useCommonT();
  return (
    <EmptyState
      icon="warning-outline"
      title={title ?? t('loadFailed')}
      message={error && t(`error.${error.kind}`)}
      action={{ label: t('retry'), onPress: () => void onRetry() }}
    />
  );
}
