import { zodResolver } from '@hookform/resolvers/zod';
import { FEEDBACK_LENGTH, feedbackSchema } from '@ttr/contract';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import { APP_VERSION } from '../../../../config/version';
import { useOnline } from '../../../../core/backend';
import { now } from '../../../../core/clock';
import { randomId } from '../../../../core/device';
import {
  BLANK,
  feedbackActions,
  feedbackSelectors,
  type FeedbackDraft,
  type Writing,
} from '../../store/feedback.slice';
import { t } from '../../strings';

const formSchema = feedbackSchema.pick({ category: true }).extend({
  text: z
    .string()
    .refine(text => feedbackSchema.shape.text.safeParse(text).success, {
      error: () => t('badLength', FEEDBACK_LENGTH),
    }),
  attachVersion: z.boolean(),
});

const draftOf = (writing: Writing): FeedbackDraft => ({
  id: randomId(),
  category: writing.category,
  text: writing.text.trim(),
  appVersion: writing.attachVersion ? APP_VERSION : undefined,
  createdAt: new Date(now()).toISOString(),
});

/** How far the feedback that was just handed in has got. */
export type Stage = 'writing' | 'sending' | 'queued' | 'sent';

function useStage(handedInId: string | undefined): Stage {
  const drafts = useSelector(feedbackSelectors.drafts);
  const failures = useSelector(feedbackSelectors.failures);
  const online = useOnline();
  const draft = drafts.find(({ id }) => id === handedInId);

  if (handedInId === undefined || draft?.refused) return 'writing';
  if (!draft) return 'sent';
  return online && failures === 0 ? 'sending' : 'queued';
}

export function useFeedbackViewModel() {
  const dispatch = useDispatch();
  const [handedInId, setHandedInId] = useState<string>();
  const { control, handleSubmit, subscribe, getValues, reset } =
    useForm<Writing>({
      resolver: zodResolver(formSchema),
      defaultValues: useSelector(feedbackSelectors.writing),
    });

  // What is typed outlives the screen, and the app.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          dispatch(feedbackActions.written({ ...values })),
      }),
    [dispatch, subscribe],
  );

  const send = handleSubmit(writing => {
    const draft = draftOf(writing);
    dispatch(feedbackActions.queued(draft));
    setHandedInId(draft.id);
    reset(BLANK);
  });

  function remove({ id }: FeedbackDraft) {
    setHandedInId(undefined);
    dispatch(feedbackActions.removed(id));
  }

  function edit(draft: FeedbackDraft) {
    const text = [draft.text, getValues('text')].filter(Boolean).join('\n\n');
    const writing = { ...getValues(), category: draft.category, text };
    reset(writing);
    dispatch(feedbackActions.written({ ...writing }));
    remove(draft);
  }

  return {
    control,
    stage: useStage(handedInId),
    unsent: useSelector(feedbackSelectors.drafts),
    send: () => void send(),
    edit,
    remove,
  };
}
