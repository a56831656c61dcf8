import { HOUR, MAX_ROUTES, riderDay, type Day } from '@ttr/contract';
import type { Schedule } from '../schedule';
import { BACKWARD, FORWARD } from '../search';
import { approachesOnFoot, walkAllTheWay } from './approaches';
import { approachesWithBikes, cycleBetween } from './bikes';
import { Candidates } from './candidates';
import {
  dayStart,
  fromFirstTrain,
  fromLastTrain,
  lastOvernight,
  lastTrainNotice,
  nearestTonight,
} from './day-ends';
import { fasterFirst } from './filters/burden';
import { shortlist } from './filters/shortlist';
import { Finder, type Inquiry } from './finder';
import { JourneyMaker, type Journey } from './journey';
import type { FirstTrain, Notice } from './notice';
import { waitOrGoRound } from './wait-or-go-round';
import type { PlanRequest, World } from './world';

export interface Plan {
  /** Rideable journeys, best first; then the best that a suspension blocks. */
  journeys: Journey[];
  notice?: Notice;
}

/** The search window grows until the list has this many routes. */
const ENOUGH_ROUTES = 5;
/** From this long before the day turns (21:00), results mention the last train. */
const LATE_EVENING = 6 * HOUR;
/** Earlier in the day they do so only when it is this close. */
const LAST_TRAIN_IS_NEAR = 3 * HOUR;

class Planning {
  private readonly inquiry: Inquiry;
  private readonly schedule: Schedule;
  private readonly day: Day;
  private readonly finder: Finder;
  private tomorrow?: { first?: Journey };

  constructor(
    private readonly world: World,
    private readonly request: PlanRequest,
  ) {
    const approaches = approachesOnFoot(world, request);
    this.inquiry = { world, request, approaches };
    this.schedule = world.workspace.timetable.schedule;
    this.day = riderDay(request.when, this.schedule.timeZone);
    this.finder = this.finderFor(this.inquiry);
  }

  plan(): Plan {
    const candidates = new Candidates(this.finder);
    const extras = [...this.direct(), ...this.cycled(), ...this.overnight()];
    const choose = () => {
      const blocked = candidates.blocked.toSorted(fasterFirst).slice(0, 1);
      const all = [...candidates.rideable, ...extras];
      const list = shortlist(this.schedule, all.filter(this.suitsTheDay), {
        size: MAX_ROUTES - blocked.length,
        mayDoubleBack: this.request.via !== undefined,
      });
      return [...list, ...blocked];
    };
    let journeys = choose();
    while (journeys.length < ENOUGH_ROUTES) {
      if (!candidates.widen(1 - journeys.length / ENOUGH_ROUTES)) break;
      journeys = choose();
    }
    return { journeys, notice: this.noticeFor(journeys) };
  }

  private finderFor(inquiry: Inquiry): Finder {
    const { timeMode, when } = this.request;
    if (timeMode === 'first') return fromFirstTrain(inquiry, this.day);
    if (timeMode === 'last') return fromLastTrain(inquiry, this.day);
    return new Finder(
      inquiry,
      timeMode === 'depart' ? FORWARD : BACKWARD,
      when,
    );
  }

  private get mayCycle(): boolean {
    return this.request.modes.includes('bike') && this.world.docks.length > 0;
  }

  /** On foot or by bicycle all the way. Neither has a first or last of the day. */
  private direct(): Journey[] {
    const { world, request, inquiry } = this;
    const { from, to, via, when, timeMode, walkPace, ticket } = request;
    if (via !== undefined || timeMode === 'first' || timeMode === 'last') {
      return [];
    }
    const maker = new JourneyMaker(world, this.finder.sign, ticket);
    return [
      walkAllTheWay(this.schedule, request, inquiry.approaches),
      this.mayCycle ? cycleBetween(world, from, to, walkPace) : undefined,
    ].flatMap(moves => (moves ? maker.direct(moves, when) : []));
  }

  /** The fastest way with a bicycle to or from the station. */
  private cycled(): Journey[] {
    if (!this.mayCycle) return [];
    const { world, request, inquiry } = this;
    const approaches = approachesWithBikes(world, request, inquiry.approaches);
    const journey =
      approaches && this.finderFor({ ...inquiry, approaches }).fastest();
    return journey?.cycles ? [journey] : [];
  }

  private overnight(): Journey[] {
    const isLast = this.request.timeMode === 'last';
    return isLast ? lastOvernight(this.inquiry, this.day) : [];
  }

  private firstTomorrow(): Journey | undefined {
    this.tomorrow ??= {
      first: fromFirstTrain(this.inquiry, this.day + 1).fastest(),
    };
    return this.tomorrow.first;
  }

  /** Riding through the night to change trains at dawn must beat sleeping at home. */
  private readonly suitsTheDay = ({ dep, arr, rides }: Journey): boolean => {
    const { inquiry, day, request } = this;
    if (request.timeMode === 'last' && dep < dayStart(inquiry, day))
      return false;
    const turn = dayStart(inquiry, day + 1);
    if (!rides.some(ride => !ride.staySeated && ride.dep >= turn)) return true;
    return arr < (this.firstTomorrow()?.arr ?? Infinity);
  };

  private noticeFor(journeys: readonly Journey[]): Notice | undefined {
    const blocked = journeys.find(journey => !journey.rideable);
    const forward = this.finder.sign === FORWARD;
    const advice = blocked && forward && waitOrGoRound(this.finder, blocked);
    if (advice) return advice;
    if (journeys.some(journey => journey.rides.length > 0)) {
      return this.lastTrain(journeys);
    }
    const canWalk = journeys.some(journey => !journey.cycles);
    const notice = canWalk ? undefined : this.whyNoTrain();
    return journeys.length > 0 && notice?.kind === 'no-route'
      ? undefined
      : notice;
  }

  private lastTrain(journeys: readonly Journey[]): Notice | undefined {
    const { inquiry, day } = this;
    const { timeMode, when } = this.request;
    if (timeMode === 'last') {
      const last = journeys.find(journey => journey.rideable);
      return last && lastTrainNotice(inquiry, last);
    }
    const late = when >= dayStart(inquiry, day + 1) - LATE_EVENING;
    const runsOut = journeys.length < ENOUGH_ROUTES;
    if (timeMode !== 'depart' || !(late || runsOut)) return undefined;
    const last = fromLastTrain(inquiry, day).fastest();
    if (!last || last.dep < when) return undefined;
    const near = last.dep - when <= LAST_TRAIN_IS_NEAR;
    return late || near ? lastTrainNotice(inquiry, last) : undefined;
  }

  private whyNoTrain(): Notice {
    const { inquiry, day, request } = this;
    if (request.timeMode === 'arrive') {
      const firstTrain = timesOf(fromFirstTrain(inquiry, day).fastest());
      if (firstTrain) return { kind: 'before-first-train', firstTrain };
    }
    const firstTrain = timesOf(this.firstTomorrow());
    if (!firstTrain && !fromLastTrain(inquiry, day).earliest()) {
      return { kind: 'no-route' };
    }
    const nearest =
      request.timeMode === 'depart' ? nearestTonight(inquiry, day) : undefined;
    return { kind: 'no-more-today', firstTrain, nearestTonight: nearest };
  }
}

const timesOf = (journey?: Journey): FirstTrain | undefined =>
  journey && { dep: journey.dep, arr: journey.arr };

export const planJourneys = (world: World, request: PlanRequest): Plan =>
  new Planning(world, request).plan();
