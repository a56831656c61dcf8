import { modeSchema, type Named } from '@ttr/contract';
import { joinParts } from '../../../shared/format';
import {
  isHere,
  isWholeDay,
  middleOfRiderDay,
  type Place,
  type Search,
  type Timing,
  type Trip,
} from '../rules/search';
import type { Words } from './words';

export const placeName = ({ t, format }: Words, place: Place): string =>
  isHere(place) ? t('here') : format.name(place);

export const tripName = (words: Words, { from, to }: Trip): string =>
  `${placeName(words, from)} → ${placeName(words, to)}`;

export const viaText = ({ t, format }: Words, places: Named[]): string =>
  t('via', { places: places.map(format.name).join(t('listSeparator')) });

/** What sets a trip apart from the plain one between its ends. */
export const tripConditions = (words: Words, { via, modes }: Trip): string =>
  joinParts(
    via && viaText(words, [via]),
    modes.length < modeSchema.options.length &&
      modes.map(mode => words.t(`mode.${mode}`)).join(words.t('listSeparator')),
  );

/** First and last trains belong to the rider's day, which runs on past midnight. */
export const searchedDay = (
  { format }: Words,
  { timeMode, when }: Timing,
): string =>
  format.day(isWholeDay(timeMode) ? middleOfRiderDay(when, format.zone) : when);

export const searchSummary = (words: Words, search: Search): string =>
  joinParts(
    words.t(`timing.${search.timeMode}`, {
      day: searchedDay(words, search),
      time: words.format.clock(search.when),
    }),
    words.format.zoneLabel,
    tripConditions(words, search),
  );
