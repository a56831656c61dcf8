import {
  directionSchema,
  lockerStatusSchema,
  platformHintSchema,
  stationCrowdingSchema,
} from '@ttr/contract';
import { z } from 'zod';
import { defineKind, reference, type RecordKind } from '../records';

const MOST_CARS = 30;

const label = z.string().min(1).max(100);
const paragraph = z.string().min(1).max(2000);
const carNumber = z.number().int().min(1).max(MOST_CARS);

export const floorPlanKind = defineKind({
  name: 'floor-plans',
  title: { name: '構内図', nameEn: 'Floor plans' },
  key: ['stationId', 'floors'],
  schema: z.object({
    stationId: reference.station,
    floors: z.array(label).min(1),
    imageUrl: reference.image,
    description: paragraph.optional(),
    descriptionEn: paragraph.optional(),
  }),
});

export const lockerKind = defineKind({
  name: 'lockers',
  title: { name: 'コインロッカー', nameEn: 'Coin lockers' },
  key: ['stationId', 'lockerId', 'size'],
  stamp: 'updatedAt',
  schema: lockerStatusSchema
    .extend({
      stationId: reference.station,
      lockerId: label,
      location: label,
      locationEn: label.optional(),
    })
    .refine(({ free, total }) => free <= total, {
      path: ['free'],
      error: 'More lockers are free than there are in total',
    }),
});

/** One row for each exit, transfer, lift or stairs of a platform. */
export const platformExitKind = defineKind({
  name: 'platform-exits',
  title: { name: 'のりば・出口', nameEn: 'Platforms and exits' },
  key: ['stationId', 'lineId', 'platform', 'direction', 'kind', 'exit'],
  set: ['stationId', 'lineId', 'platform', 'direction'],
  schema: z
    .object({
      stationId: reference.station,
      lineId: reference.line,
      platform: label,
      direction: directionSchema.optional(),
      cars: carNumber.optional(),
      frontCar: carNumber.optional(),
      car: carNumber,
      kind: platformHintSchema.shape.kind.default('exit'),
      exit: label,
      exitEn: label.optional(),
      toLineId: reference.line.optional(),
      stepFree: platformHintSchema.shape.stepFree.default('unknown'),
    })
    .refine(({ car, cars = car }) => car <= cars, {
      path: ['car'],
      error: 'The train has fewer cars than this',
    })
    .refine(
      ({ frontCar = 1, cars = frontCar }) => [1, cars].includes(frontCar),
      {
        path: ['frontCar'],
        error: 'The front car is car 1 or the last car',
      },
    ),
});

export const crowdingKind = defineKind({
  name: 'station-crowding',
  title: { name: '駅の混雑', nameEn: 'Station crowding' },
  key: ['stationId'],
  stamp: 'updatedAt',
  schema: stationCrowdingSchema.extend({ stationId: reference.station }),
});

export const stationKinds: RecordKind[] = [
  floorPlanKind,
  lockerKind,
  platformExitKind,
  crowdingKind,
];
