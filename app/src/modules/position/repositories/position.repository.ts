import {
  lineServiceSchema,
  SECOND,
  trainPositionSchema,
  tripSchema,
  type LineService,
  type TrainPosition,
  type Trip,
} from '@ttr/contract';
import type { Resource } from '../../../core/backend';

const REFRESH_EVERY = 30 * SECOND;

const positionsSchema = trainPositionSchema.array();

export interface RunId {
  tripId: string;
  serviceDate?: string;
}

export const positionsOn = (lineId: string): Resource<TrainPosition[]> => ({
  path: '/positions',
  params: { lineId },
  schema: positionsSchema,
  pollMs: REFRESH_EVERY,
});

export const serviceOn = (lineId: string): Resource<LineService> => ({
  path: '/line-service',
  params: { lineId },
  schema: lineServiceSchema,
  pollMs: REFRESH_EVERY,
  kept: false,
});

export const tripOf = ({ tripId, serviceDate }: RunId): Resource<Trip> => ({
  path: '/trip',
  params: { tripId, serviceDate },
  schema: tripSchema,
  pollMs: REFRESH_EVERY,
});
