import { Button, EmptyState, Notice, Screen } from '../../../../shared/ui';
import { CardHistory } from '../../components/card-history/card-history.component';
import { useT } from '../../strings';
import { useCardBalanceViewModel } from './card-balance.view-model';

export function CardBalanceScreen() {
  const t = useT();
  const { available, stage, lastRead, readAgain, forget } =
    useCardBalanceViewModel();
  const failed = stage === 'interrupted' || stage === 'notTransit';
  const prompting = stage === 'waiting' || !lastRead;

  return (
    <Screen
      title={t('title')}
      savedAt={lastRead ? Date.parse(lastRead.readAt) : undefined}
      footer={
        available &&
        stage !== 'waiting' && <Button label={t('read')} onPress={readAgain} />
      }
    >
      {available === false && (
        <EmptyState
          icon="card-outline"
          title={t('unavailable')}
          message={t('unavailableHint')}
        />
      )}
      {available && failed && (
        <Notice tone="warning" icon="alert-circle" message={t(stage)} />
      )}
      {available && prompting && (
        <EmptyState
          icon="radio-outline"
          title={t('prompt')}
          message={t('cards')}
        />
      )}
      {lastRead && <CardHistory read={lastRead} onForget={forget} />}
    </Screen>
  );
}
