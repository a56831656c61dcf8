import { useCommonT } from '../../../../shared/i18n';
import { goBack } from '../../../../shared/navigation';
import { Button, EmptyState, Screen, Skeleton } from '../../../../shared/ui';
import { FeedbackForm } from '../../components/feedback-form/feedback-form.component';
import { UnsentFeedback } from '../../components/unsent-feedback/unsent-feedback.component';
import { useT } from '../../strings';
import { useFeedbackViewModel, type Stage } from './feedback.view-model';

function Outcome({ stage }: { stage: Exclude<Stage, 'writing'> }) {
  const t = useT();
  const common = useCommonT();
  if (stage === 'sending') return <Skeleton rows={2} />;
  return (
    <EmptyState
      icon={stage === 'sent' ? 'checkmark-circle-outline' : 'time-outline'}
      title={t('thanks')}
      message={t(stage)}
      action={{ label: common('done'), onPress: goBack }}
    />
  );
}

export function FeedbackScreen() {
  const t = useT();
  const model = useFeedbackViewModel();

  if (model.stage !== 'writing') {
    return (
      <Screen title={t('feedback')}>
        <Outcome stage={model.stage} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('feedback')}
      footer={<Button label={t('send')} onPress={model.send} />}
    >
      <UnsentFeedback
        drafts={model.unsent}
        onEdit={model.edit}
        onDelete={model.remove}
      />
      <FeedbackForm control={model.control} />
    </Screen>
  );
}
