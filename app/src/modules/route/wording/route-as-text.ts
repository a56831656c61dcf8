import type { Route, Ticket } from '@ttr/contract';
import { joinParts } from '../../../shared/format';
import { itinerary, type Step } from '../rules/itinerary';
import { routeSpan } from '../rules/journey';
import {
  endName,
  linkText,
  rideName,
  routeFacts,
  serviceText,
  timesText,
} from './route-words';
import type { Words } from './words';

function stepLine(words: Words, step: Step): string {
  const { t, common, format } = words;
  if (step.kind === 'link') return `  ↓ ${linkText(words, step)}`;
  if (step.kind === 'ride') {
    const { ride } = step;
    return `  ↓ ${joinParts(rideName(words, ride), serviceText(words, ride))}`;
  }
  return joinParts(
    `${format.clock(step.at)} ${endName(words, step.place)}`,
    step.kind === 'stay-on-board'
      ? t('stayOnBoard')
      : step.platform && common('platform', { platform: step.platform }),
  );
}

/** A route for a chat message. It never gives away the coordinates of an end. */
export function routeAsText(
  words: Words,
  route: Route,
  ticket: Ticket,
): string {
  const { t, format } = words;
  const { legs } = route;
  const day = format.day(routeSpan(route).start);
  return [
    `${endName(words, legs[0]?.from)} → ${endName(words, legs.at(-1)?.to)}`,
    joinParts(day, timesText(words, route), format.zoneLabel),
    joinParts(
      routeFacts(words, route, ticket),
      !route.rideable && t('notRunning'),
    ),
    '',
    ...itinerary(route).map(step => stepLine(words, step)),
  ].join('\n');
}
