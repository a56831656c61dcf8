import { infiniteQueryOptions } from '@tanstack/react-query';
import { MINUTE, receivedFeedbackSchema } from '@ttr/contract';
import { call } from '../../core/backend';

export const FEEDBACK_URL = '/admin/feedback';

const PAGE_SIZE = 50;

export const inboxQuery = infiniteQueryOptions({
  queryKey: ['feedback'],
  queryFn: ({ pageParam: before }) =>
    call(receivedFeedbackSchema.array(), {
      url: FEEDBACK_URL,
      params: { before, limit: PAGE_SIZE },
    }),
  initialPageParam: undefined as number | undefined,
  getNextPageParam: page => page.at(PAGE_SIZE - 1)?.number,
  select: ({ pages }) => pages.flat(),
  refetchInterval: MINUTE,
});
