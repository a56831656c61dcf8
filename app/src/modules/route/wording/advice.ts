import { parseDay, type RouteNotice } from '@ttr/contract';
import type { Tone } from '../../../shared/theme';
import type { IconName } from '../../../shared/ui';
import { toPlace, type Search } from '../rules/search';
import { spareText } from './route-words';
import type { Words } from './words';

/** Where a piece of advice leads: to a changed search, a line's status, or back to the form. */
export type Lead = { search: Partial<Search> } | { lineId: string } | 'form';

export interface Advice {
  /** Advice with a tone is a note above the routes. Without one, it is the answer itself. */
  tone?: Tone;
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; lead: Lead };
}

type NoticeOf<Kind> = Extract<RouteNotice, { kind: Kind }>;

const backToForm = ({ t }: Words): Advice['action'] => ({
  label: t('changeSearch'),
  lead: 'form',
});

function lastTrain(
  words: Words,
  { dep, tightChange }: NoticeOf<'last-train'>,
  search: Search,
): Advice {
  const { t, format } = words;
  const last = { timeMode: 'last', when: Date.parse(dep) } as const;
  return {
    tone: 'primary',
    icon: 'moon-outline',
    title: t('lastTrain', { time: format.clock(dep) }),
    message: tightChange
      ? t('tightChange', {
          place: format.name(tightChange),
          spare: spareText(words, Math.floor(tightChange.spareMin)),
        })
      : t('lastTrainHelp'),
    action:
      search.timeMode === 'last'
        ? undefined
        : { label: t('showLastTrain'), lead: { search: last } },
  };
}

function firstTrain(
  words: Words,
  { kind, firstTrain: train }: NoticeOf<'no-more-today' | 'before-first-train'>,
): Advice {
  const { t, format } = words;
  const heading = {
    icon: 'moon-outline',
    title: t(kind === 'no-more-today' ? 'noMoreToday' : 'beforeFirstTrain'),
  } as const;
  if (!train) {
    return { ...heading, message: t('noRouteHelp'), action: backToForm(words) };
  }
  return {
    ...heading,
    message: t('firstTrain', {
      dep: format.dayAndClock(train.dep),
      arr: format.clock(train.arr),
    }),
    action: {
      label: t('showFirstTrain'),
      lead: { search: { timeMode: 'depart', when: Date.parse(train.dep) } },
    },
  };
}

function nearestTonight(
  { t, format }: Words,
  { nearestTonight: nearest }: NoticeOf<'no-more-today'>,
): Advice[] {
  if (!nearest) return [];
  const place = format.name(nearest);
  const to = toPlace({ ...nearest, id: nearest.stationId });
  return [
    {
      icon: 'walk-outline',
      title: t('nearestTonight', { place }),
      message: t('nearestTonightHelp', {
        time: format.clock(nearest.arr),
        distance: format.distance(nearest.metresAway),
      }),
      action: {
        label: t('showNearest', { place }),
        lead: { search: { to, via: undefined } },
      },
    },
  ];
}

function waitOrGoRound(
  { t, format }: Words,
  notice: NoticeOf<'wait-or-go-round'>,
): Advice {
  const { goRoundArr, waitArr, waitWinsBy, expectedResumeAt, lineId } = notice;
  const line = format.name(notice.line);
  const resume = expectedResumeAt
    ? t('resumeExpected', { time: format.clock(expectedResumeAt) })
    : t('resumeUnknown');
  const waitWins =
    goRoundArr && waitArr && Date.parse(waitArr) < Date.parse(goRoundArr);
  const arrivals = [
    goRoundArr && t('goRoundArrives', { time: format.clock(goRoundArr) }),
    waitArr && t('waitArrives', { time: format.clock(waitArr) }),
  ];
  const condition = waitWinsBy
    ? t('waitWinsBy', { line, resume, time: format.clock(waitWinsBy) })
    : t('lineIsOut', { line, resume });
  const verdict = waitWins ? 'wait' : waitArr ? 'goRound' : 'goRoundForNow';

  return {
    tone: 'warning',
    icon: 'git-branch-outline',
    title: t(goRoundArr ? verdict : 'waitOnly'),
    message: [...arrivals, condition].filter(Boolean).join(t('wordSpace')),
    action: { label: t('lineStatus'), lead: { lineId } },
  };
}

/** What the backend's notice means for the rider, and what they can do about it. */
export function adviceFor(
  words: Words,
  notice: RouteNotice,
  search: Search,
): Advice[] {
  const { t, format } = words;
  const action = backToForm(words);
  switch (notice.kind) {
    case 'last-train':
      return [lastTrain(words, notice, search)];
    case 'before-first-train':
      return [firstTrain(words, notice)];
    case 'no-more-today':
      return [firstTrain(words, notice), ...nearestTonight(words, notice)];
    case 'wait-or-go-round':
      return [waitOrGoRound(words, notice)];
    case 'no-route': {
      const [title, message] = [t('noRoute'), t('noRouteHelp')];
      return [{ icon: 'search-outline', title, message, action }];
    }
    case 'outside-timetable': {
      const title = t('outsideTimetable');
      const message = t('outsideTimetableHelp', {
        from: format.fullDate(parseDay(notice.from)),
        to: format.fullDate(parseDay(notice.to)),
      });
      return [{ icon: 'calendar-outline', title, message, action }];
    }
  }
}
