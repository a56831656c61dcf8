import holidayJp from '@holiday-jp/holiday_jp';
import { JAPAN, parseDay, type Day } from '@ttr/contract';
import { weeklyRuleHolds, type ServiceInput } from '@ttr/planner';
import { NONE, type Feed, type Service } from '../../formats/gtfs';

/** GTFS-JP's standard service ids, and whether each runs on a public holiday. */
const RUNS_ON_HOLIDAYS = new Map([
  ['平日(月~金)', false],
  ['平日(月~土)', false],
  ['土曜', false],
  ['祝日', true],
  ['日曜・祝日', true],
  ['土曜・日曜・祝日', true],
]);

/** No timetable is worth looking at for longer, though some say they run until 9999. */
const HORIZON_DAYS = 2 * 366;

const holidayRule = ({ id }: Service) =>
  RUNS_ON_HOLIDAYS.get(id.normalize('NFKC').replace('〜', '~'));

/** The feed's services. Standard ids imply the holidays about which calendar_dates.txt is silent. */
export function servicesOf({ services, timeZone }: Feed): ServiceInput[] {
  const listed = new Set(services.flatMap(s => [...s.added, ...s.removed]));
  // Without a weekday service to stand down, 土曜 alone is just "Saturdays".
  const isStandard = services.some(
    s => s.id !== '土曜' && holidayRule(s) !== undefined,
  );
  if (timeZone !== JAPAN || !isStandard) return services;
  const unlisted = Object.keys(holidayJp.holidays)
    .map(parseDay)
    .filter(day => !listed.has(day));
  return services.map(service => {
    const runs = holidayRule(service);
    if (runs === undefined) return service;
    const days = unlisted.filter(
      d => d >= service.firstDay && d <= service.lastDay,
    );
    return runs
      ? { ...service, added: [...service.added, ...days] }
      : { ...service, removed: [...service.removed, ...days] };
  });
}

function runsOnDay(service: ServiceInput, day: Day): boolean {
  return weeklyRuleHolds(service, day)
    ? !service.removed.includes(day)
    : service.added.includes(day);
}

/** Its first and last days, or none if it never runs. */
export function spanOf(service: ServiceInput): [Day, Day] | undefined {
  const days = [...service.added];
  if (service.weekdays) {
    let { firstDay, lastDay } = service;
    while (firstDay <= lastDay && !runsOnDay(service, firstDay)) firstDay++;
    while (lastDay > firstDay && !runsOnDay(service, lastDay)) lastDay--;
    if (firstDay <= lastDay) days.push(firstDay, lastDay);
  }
  days.sort((a, b) => a - b);
  return days.length > 0 ? [days[0], days[days.length - 1]] : undefined;
}

export function shareADay(a: ServiceInput, b: ServiceInput): boolean {
  const both = (day: Day) => runsOnDay(a, day) && runsOnDay(b, day);
  if (a.added.some(both) || b.added.some(both)) return true;
  const first = Math.max(a.firstDay, b.firstDay);
  const last = Math.min(a.lastDay, b.lastDay, first + HORIZON_DAYS);
  for (let day = first; day <= last; day++) if (both(day)) return true;
  return false;
}

/** The services that run on the day with the most trips. */
export function busiestServices(
  services: readonly ServiceInput[],
  tripCounts: readonly number[],
  [first, last]: readonly [Day, Day],
): boolean[] {
  let best = { trips: NONE, running: services.map(() => false) };
  for (let day = first; day <= Math.min(last, first + HORIZON_DAYS); day++) {
    const running = services.map(service => runsOnDay(service, day));
    const trips = tripCounts.reduce(
      (sum, n, i) => (running[i] ? sum + n : sum),
      0,
    );
    if (trips > best.trips) best = { trips, running };
  }
  return best.running;
}
