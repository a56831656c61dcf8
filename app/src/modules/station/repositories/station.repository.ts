import {
  departureSchema,
  floorPlanSchema,
  HOUR,
  lockerStatusSchema,
  MINUTE,
  platformExitSchema,
  SECOND,
  stationCrowdingSchema,
  timetableSchema,
} from '@ttr/contract';
import { z, type ZodType } from 'zod';
import type { Resource } from '../../../core/backend';

type Holding = Pick<Resource<unknown>, 'freshMs' | 'pollMs' | 'kept'>;

function listByStation<T>(
  path: string,
  item: ZodType<T>,
  holding: Holding = {},
) {
  const schema = z.array(item);
  return (stationId: string): Resource<T[]> => ({
    path,
    params: { stationId },
    schema,
    ...holding,
  });
}

export const timetablesOf = listByStation('/timetable', timetableSchema, {
  freshMs: HOUR,
});

/** Not stored: without a connection, the next trains are read off the timetable. */
export const departuresOf = listByStation('/departures', departureSchema, {
  pollMs: 30 * SECOND,
  kept: false,
});

export const floorPlansOf = listByStation('/floorplan', floorPlanSchema);

export const platformsOf = listByStation('/platforms', platformExitSchema);

export const lockersOf = listByStation('/lockers', lockerStatusSchema, {
  pollMs: MINUTE,
});

export const crowdingOf = listByStation('/crowding', stationCrowdingSchema, {
  pollMs: MINUTE,
});
