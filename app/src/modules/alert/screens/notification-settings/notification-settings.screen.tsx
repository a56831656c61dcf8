import { useCommonT } from '../../../../shared/i18n';
import { navigate } from '../../../../shared/navigation';
import {
  EmptyState,
  Group,
  LineBadge,
  Notice,
  Screen,
  SectionHeader,
  SwipeToDelete,
  SwitchRow,
  Text,
} from '../../../../shared/ui';
import { QuietHours } from '../../components/quiet-hours/quiet-hours.component';
import { useT } from '../../strings';
import { useNotificationSettings } from './notification-settings.view-model';

export function NotificationSettingsScreen() {
  const t = useT();
  const common = useCommonT();
  const model = useNotificationSettings();
  const { settings, subscriptions } = model;
  const hasLines = subscriptions.length > 0;

  return (
    <Screen title={t('title')}>
      <Group>
        <SwitchRow
          icon="notifications-outline"
          title={t('master')}
          subtitle={t('master.hint')}
          value={settings.pushEnabled}
          onChange={model.setPush}
        />
      </Group>
      {settings.refused && (
        <Notice
          tone="warning"
          icon="notifications-off-outline"
          message={t('refused')}
          action={{
            label: common('openSettings'),
            onPress: () => void model.openSystemSettings(),
          }}
        />
      )}
      {settings.unsent && settings.pushEnabled && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message={t('unsent')}
        />
      )}

      <SectionHeader
        title={t('lines')}
        onClearAll={hasLines ? model.clearAll : undefined}
      />
      {hasLines ? (
        <Group>
          {subscriptions.map(one => (
            <SwipeToDelete
              key={one.lineId}
              name={one.name}
              onDelete={one.remove}
            >
              <SwitchRow
                leading={one.line && <LineBadge line={one.line} />}
                title={one.name}
                subtitle={one.operatorName}
                value={one.enabled}
                onChange={one.setEnabled}
              />
            </SwipeToDelete>
          ))}
        </Group>
      ) : (
        <EmptyState
          icon="notifications-outline"
          title={t('lines.empty')}
          action={{
            label: t('lines.find'),
            onPress: () => navigate('StatusList'),
          }}
        />
      )}

      <QuietHours hours={model.quietHours} onChange={model.setQuietHours} />

      <Text variant="caption" colour="muted">
        {t('delivery')}
      </Text>
    </Screen>
  );
}
