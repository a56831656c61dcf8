import {
  MINUTE,
  SECOND,
  type Instant,
  type Leg,
  type Named,
  type Route,
} from '@ttr/contract';
import {
  arrivalDelay,
  departureDelay,
  isRide,
  legSpan,
  lengthOf,
  minutesNeeded,
  type Ride,
} from './journey';

export interface Call {
  kind: 'depart' | 'arrive' | 'stay-on-board';
  placeId: string;
  /** Absent for a point on the map. */
  place: Named | undefined;
  at: Instant;
  late: boolean;
  platform: string | undefined;
  /** The way out, where the journey leaves the railway. */
  exit?: Named;
}

/** Getting to a ride, from one, or between two. */
export interface Link {
  kind: 'link';
  /** What the time is needed for. */
  purpose: 'walk' | 'change' | 'check-in';
  minutes: number;
  metres: number;
  /** Only where there is a departure to miss. */
  spareMinutes?: number;
}

export type Step = Call | Link | { kind: 'ride'; ride: Ride };

const departure = (leg: Leg): Call => ({
  kind: leg.staySeated ? 'stay-on-board' : 'depart',
  placeId: leg.fromPlaceId,
  place: leg.from,
  at: legSpan(leg).start,
  late: departureDelay(leg) > 0,
  platform: leg.platform,
});

const arrival = ({ carHint, ...leg }: Leg): Call => ({
  kind: 'arrive',
  placeId: leg.toPlaceId,
  place: leg.to,
  at: legSpan(leg).end,
  late: arrivalDelay(leg) > 0,
  platform: leg.arrivalPlatform,
  ...(carHint?.purpose === 'exit' && {
    exit: { name: carHint.exit, nameEn: carHint.exitEn },
  }),
});

function link(walks: readonly Leg[], from?: Ride, to?: Ride): Link {
  const needed = walks.reduce(
    (sum, walk) => sum + lengthOf(legSpan(walk)),
    (to?.changeSeconds ?? 0) * SECOND,
  );
  const minutes = minutesNeeded(needed);
  const onFoot = walks.length > 0 ? 'walk' : 'change';
  const step: Link = {
    kind: 'link',
    purpose: to?.mode === 'air' && to.changeSeconds ? 'check-in' : onFoot,
    minutes,
    metres: walks.reduce((sum, walk) => sum + (walk.metres ?? 0), 0),
  };
  if (!from || !to || to.mode === 'bike') return step;
  const gap = legSpan(to).start - legSpan(from).end;
  return {
    ...step,
    spareMinutes: Math.max(0, Math.floor(gap / MINUTE) - minutes),
  };
}

/** A route as the rider goes through it: calls, with a ride or a link between each two. */
export function itinerary({ legs }: Route): Step[] {
  const steps: Step[] = [];
  let previous: Ride | undefined;
  let walks: Leg[] = [];

  legs.forEach((leg, index) => {
    const next = legs[index + 1];
    if (!isRide(leg)) {
      walks.push(leg);
      if (index === 0) steps.push(departure(leg));
      if (!next) steps.push(link(walks), arrival(leg));
      return;
    }
    if (index > 0 && !leg.staySeated) steps.push(link(walks, previous, leg));
    steps.push(departure(leg), { kind: 'ride', ride: leg });
    if (!next?.staySeated) steps.push(arrival(leg));
    previous = leg;
    walks = [];
  });
  return steps;
}
