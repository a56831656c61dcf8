import {
  searchFault,
  timeModeSchema,
  type Instant,
  type SearchFault,
} from '@ttr/contract';
import { z } from 'zod';
import { placeSchema, tripSchema, usualTiming, type Search } from './search';

export type FormFault = SearchFault | 'no-origin' | 'no-destination';

const FIELD_AT_FAULT = {
  'same-place': 'to',
  'via-is-an-end': 'via',
  'date-out-of-range': 'when',
  'no-mode': 'modes',
} as const satisfies Record<SearchFault, string>;

const chosenPlace = (fault: FormFault) =>
  placeSchema.nullable().pipe(z.object(placeSchema.shape, fault));

const fieldsSchema = z.object({
  from: chosenPlace('no-origin'),
  to: chosenPlace('no-destination'),
  via: placeSchema.nullable(),
  modes: tripSchema.shape.modes,
  timeMode: timeModeSchema,
  /** Null is the usual time, read from the clock only when the search is sent. */
  when: z.number().nullable(),
});

export type SearchFields = z.input<typeof fieldsSchema>;

/** Turns the form into a search, or gives a `FormFault` as the message of the field at fault. */
export const searchFormSchema = (clock: () => Instant, zone: string) =>
  fieldsSchema.transform(
    ({ via, timeMode, when, ...trip }, context): Search => {
      const now = clock();
      const search = {
        ...trip,
        via: via ?? undefined,
        ...(when === null
          ? usualTiming(timeMode, now, zone)
          : { timeMode, when }),
      };
      const ids = {
        from: search.from.id,
        to: search.to.id,
        via: search.via?.id,
      };
      const fault = searchFault({ ...search, ...ids }, now, zone);
      if (fault) {
        const path = [FIELD_AT_FAULT[fault]];
        context.addIssue({ code: 'custom', message: fault, path });
      }
      return search;
    },
  );
