import type { Instant } from '@ttr/contract';
import { useCallback } from 'react';
import { useLineStatuses } from '../../../shared/directory';
import type { TroubleOf } from '../rules/journey';

/**
 * A line's state comes from the status list or from the search's reply, whichever is newer.
 * Without `repliedAt` the reply is too old to count, and so is a list that cannot be renewed.
 */
export function useTroubleOf(repliedAt: Instant | undefined): TroubleOf {
  const { byId, fetchedAt = 0, isOffline, error } = useLineStatuses();
  const hasReply = repliedAt !== undefined;
  const trustList = hasReply ? fetchedAt > repliedAt : !isOffline && !error;

  return useCallback(
    ({ lineId = '', lineState, blocked }) => {
      const replied = blocked ? 'suspended' : lineState;
      const state = trustList ? byId.get(lineId)?.state : hasReply && replied;
      return state && state !== 'normal' ? state : undefined;
    },
    [byId, hasReply, trustList],
  );
}
