import type { DeviceMessage, LineState, LineStatus } from '@ttr/contract';

const asAlert = (state: LineState) => (state === 'info' ? 'normal' : state);

/**
 * Messages may have waited for hours. One is shown only for a line that is still watched, that no
 * later message speaks of, and that is still in that state, as far as `statuses` can tell.
 */
export function worthShowing(
  messages: readonly DeviceMessage[],
  watched: readonly string[],
  statuses: readonly LineStatus[] | undefined,
): DeviceMessage[] {
  const states = new Map(statuses?.map(({ lineId, state }) => [lineId, state]));
  return messages.flatMap((message, i) => {
    const later = messages.slice(i + 1).flatMap(({ lineIds }) => lineIds);
    const lineId = message.lineIds.find(
      id =>
        watched.includes(id) &&
        !later.includes(id) &&
        (!statuses || asAlert(states.get(id) ?? 'normal') === message.state),
    );
    return lineId === undefined ? [] : [{ ...message, lineId }];
  });
}
