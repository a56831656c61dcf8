import type { UnknownAction } from '@reduxjs/toolkit';
import { MINUTE, SECOND } from '@ttr/contract';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { BackendError, useOnline } from '../../../../core/backend';
import { showToast } from '../../../../shared/ui';
import { sendFeedback } from '../../repositories/more.repository';
import {
  feedbackActions,
  feedbackSelectors,
  type FeedbackDraft,
} from '../../store/feedback.slice';
import { t } from '../../strings';

const pauseAfter = (failures: number) =>
  failures === 0 ? 0 : Math.min(2 ** failures * SECOND, 5 * MINUTE);

async function attempt(draft: FeedbackDraft): Promise<UnknownAction> {
  try {
    await sendFeedback(draft);
    return feedbackActions.removed(draft.id);
  } catch (error) {
    if (!(error instanceof BackendError && error.isFinal)) {
      return feedbackActions.attemptFailed();
    }
    showToast(t('refusedToast'), 'danger');
    return feedbackActions.refused(draft.id);
  }
}

/** Sends the queue, oldest first, whenever there is a connection. */
export function FeedbackSender(): null {
  const dispatch = useDispatch();
  const online = useOnline();
  const next = useSelector(feedbackSelectors.nextToSend);
  const failures = useSelector(feedbackSelectors.failures);

  useEffect(() => {
    if (!next) return;
    if (!online) return void dispatch(feedbackActions.disconnected());
    const timer = setTimeout(
      () => void attempt(next).then(dispatch),
      pauseAfter(failures),
    );
    return () => clearTimeout(timer);
  }, [dispatch, failures, next, online]);

  return null;
}
