import type { Leg, Route } from '@ttr/contract';
import { joinParts } from '../../../shared/format';
import {
  isRide,
  legSpan,
  lengthOf,
  minutesNeeded,
  routeSpan,
  type TroubleOf,
} from '../rules/journey';
import type { Sort } from '../rules/ranking';
import { rideTrouble } from './route-remark';
import { endName, rideName, routeFacts } from './route-words';
import type { Words } from './words';

function spokenLeg(words: Words, leg: Leg, troubleOf: TroubleOf): string {
  const { t, format } = words;
  const ends = { from: endName(words, leg.from), to: endName(words, leg.to) };
  if (!isRide(leg)) {
    const time = format.duration(minutesNeeded(lengthOf(legSpan(leg))));
    return t('spoken.walk', { ...ends, time });
  }
  return joinParts(
    t(leg.staySeated ? 'spoken.through' : 'spoken.ride', {
      ...ends,
      line: rideName(words, leg),
    }),
    rideTrouble(words, leg, troubleOf)?.text,
  );
}

/** Everything that a route's card shows, for a rider who cannot see its bar. */
export function spokenSummary(
  words: Words,
  route: Route,
  tags: readonly Sort[],
  troubleOf: TroubleOf,
): string {
  const { t, format } = words;
  const { start, end } = routeSpan(route);
  return [
    ...(route.rideable ? [] : [t('notRunning')]),
    t('spoken.times', { dep: format.clock(start), arr: format.clock(end) }),
    routeFacts(words, route),
    ...tags.map(tag => t(`tag.${tag}`)),
    ...route.legs.map(leg => spokenLeg(words, leg, troubleOf)),
  ].join(t('sentenceSeparator'));
}
