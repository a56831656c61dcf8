import {
  formatClock,
  type Leg,
  type Route,
  type RouteNotice,
  type RouteResults,
} from '@ttr/contract';

type Clock = (instant: string) => string;

function money(minorUnits: number, currency: string): string {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  const { maximumFractionDigits = 0 } = format.resolvedOptions();
  return format.format(minorUnits / 10 ** maximumFractionDigits);
}

const joined = (parts: (string | false | undefined)[], separator: string) =>
  parts.filter(Boolean).join(separator);

function meansOf(leg: Leg): string {
  if (!leg.line) {
    const none = leg.bikesAvailable === 0 && '(no bikes now)';
    return joined([leg.mode, `${leg.metres ?? 0} m`, none], ' ');
  }
  return joined(
    [
      leg.staySeated && 'stay on board:',
      leg.line.name,
      leg.serviceType,
      leg.destination && `for ${leg.destination.name}`,
      leg.platform && `(platform ${leg.platform})`,
      leg.lineState && `[${leg.lineState}]`,
    ],
    ' ',
  );
}

function legText(leg: Leg, clock: Clock): string {
  const from = leg.from?.name ?? leg.fromPlaceId;
  const to = leg.to?.name ?? leg.toPlaceId;
  return `    ${clock(leg.dep)}–${clock(leg.arr)}  ${from} → ${to}  ${meansOf(leg)}`;
}

function routeText(route: Route, place: number, clock: Clock): string {
  const { legs, fare, transfers } = route;
  const price = fare === null ? 'fare unknown' : money(fare, route.currency);
  const summary = [
    `${clock(legs[0].dep)}–${clock(legs[legs.length - 1].arr)}`,
    `${route.duration} min`,
    `${transfers} ${transfers === 1 ? 'transfer' : 'transfers'}`,
    route.fareEstimated && fare !== null ? `about ${price}` : price,
    !route.rideable && 'SUSPENDED',
  ];
  const heading = `${String(place).padStart(2)}. ${joined(summary, ' · ')}`;
  return [heading, ...legs.map(leg => legText(leg, clock))].join('\n');
}

function sentencesOf(notice: RouteNotice, clock: Clock) {
  switch (notice.kind) {
    case 'no-route':
      return ['No route was found.'];
    case 'outside-timetable':
      return [`The timetable runs from ${notice.from} to ${notice.to}.`];
    case 'last-train': {
      const { dep, tightChange: change } = notice;
      return [
        `The last train leaves at ${clock(dep)}.`,
        change &&
          `Its tightest change is at ${change.name}, with ${change.spareMin} min to spare.`,
      ];
    }
    case 'no-more-today': {
      const { firstTrain, nearestTonight: nearest } = notice;
      return [
        'No more trains get there today.',
        firstTrain && `The first one leaves at ${clock(firstTrain.dep)}.`,
        nearest &&
          `You can still reach ${nearest.name}, ${nearest.metresAway} m away, at ${clock(nearest.arr)}.`,
      ];
    }
    case 'before-first-train':
      return [
        `The first train only arrives at ${clock(notice.firstTrain.arr)}.`,
      ];
    case 'wait-or-go-round': {
      const { line, goRoundArr, waitArr, waitWinsBy } = notice;
      return [
        `${line.name} is suspended.`,
        goRoundArr && `Going round arrives at ${clock(goRoundArr)}.`,
        waitArr && `Waiting arrives at ${clock(waitArr)}.`,
        waitWinsBy && `Waiting wins if it resumes by ${clock(waitWinsBy)}.`,
      ];
    }
  }
}

/** Search results for a terminal. */
export function resultsText(
  { routes, notice }: RouteResults,
  zone: string,
): string {
  const clock = (instant: string) => formatClock(Date.parse(instant), zone);
  return joined(
    [
      notice && joined(sentencesOf(notice, clock), ' '),
      ...routes.map((route, i) => routeText(route, i + 1, clock)),
    ],
    '\n\n',
  );
}
