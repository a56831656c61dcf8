import type { Route } from '@ttr/contract';
import type { Tone } from '../../../shared/theme';
import { STATE_LOOKS } from '../../../shared/ui';
import {
  changeStations,
  punctuality,
  ridesOf,
  type Ride,
  type TroubleOf,
} from '../rules/journey';
import { rideName, serviceText } from './route-words';
import { viaText } from './search-words';
import type { Words } from './words';

export interface Remark {
  text: string;
  tone: Tone;
}

/** What is wrong with a ride, without its line's name. */
export function rideTrouble(
  { t, common }: Words,
  ride: Ride,
  troubleOf: TroubleOf,
): Remark | undefined {
  if (ride.bikesAvailable === 0) return { text: t('noBikes'), tone: 'danger' };
  const state = troubleOf(ride);
  const timing = punctuality(ride);
  if (timing?.kind === 'late' && state !== 'suspended') {
    const text = common('delayMin', { count: timing.minutes });
    return { text, tone: 'warning' };
  }
  return (
    state && { text: common(`state.${state}`), tone: STATE_LOOKS[state].tone }
  );
}

/** Any more would take a second line of the card. */
const MAX_NAMED_CHANGES = 2;

const GRAVEST_FIRST: Tone[] = ['danger', 'warning', 'primary'];

/** The one thing about a route most worth a glance: its worst trouble, or else how it goes. */
export function routeRemark(
  words: Words,
  route: Route,
  troubleOf: TroubleOf,
): Remark | undefined {
  const rides = ridesOf(route);
  const troubles = rides.flatMap(ride => {
    const trouble = rideTrouble(words, ride, troubleOf);
    if (!trouble || !ride.line) return trouble ?? [];
    const line = ride.line.code ?? rideName(words, ride);
    return { ...trouble, text: `${line} ${trouble.text}` };
  });
  const [worst] = GRAVEST_FIRST.flatMap(tone =>
    troubles.filter(trouble => trouble.tone === tone),
  );
  if (worst) return worst;

  const bikes = rides.find(ride => ride.bikesAvailable)?.bikesAvailable;
  const changes = changeStations(route);
  const [first] = rides;
  const text = [
    bikes && words.t('bikes', { count: bikes }),
    changes.length > 0 &&
      changes.length <= MAX_NAMED_CHANGES &&
      viaText(words, changes),
    first?.platform && words.common('platform', { platform: first.platform }),
    first && serviceText(words, first),
  ].find(Boolean);
  return text ? { text, tone: 'neutral' } : undefined;
}
