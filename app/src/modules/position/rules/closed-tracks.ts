import {
  sectionTracks,
  type Diagram,
  type Instant,
  type LineStatus,
} from '@ttr/contract';
import { trackKey } from './strands';

export function closedTracks(
  diagram: Diagram,
  status: LineStatus | undefined,
  now: Instant,
): Set<string> {
  const inForce = (
    status?.state === 'suspended' ? status.incidents : []
  ).filter(
    ({ state, resolvedAt, startsAt }) =>
      state === 'suspended' &&
      !resolvedAt &&
      !(startsAt && Date.parse(startsAt) > now),
  );
  return new Set(
    inForce.flatMap(incident =>
      sectionTracks(diagram, incident).map(track => trackKey(...track)),
    ),
  );
}
