import {
  HOUR,
  lineSchema,
  lineStatusSchema,
  metaSchema,
  MINUTE,
  operatorSchema,
  SECOND,
  stationSchema,
  type Line,
  type LineStatus,
  type Meta,
  type Operator,
  type Station,
} from '@ttr/contract';
import type { Resource } from '../../core/backend';

export const metaResource: Resource<Meta> = {
  path: '/meta',
  schema: metaSchema,
  pollMs: 5 * MINUTE,
};

export const stationsResource: Resource<Station[]> = {
  path: '/stations',
  schema: stationSchema.array(),
  freshMs: HOUR,
};

export const linesResource: Resource<Line[]> = {
  path: '/lines',
  schema: lineSchema.array(),
  freshMs: HOUR,
};

export const operatorsResource: Resource<Operator[]> = {
  path: '/operators',
  schema: operatorSchema.array(),
  freshMs: HOUR,
};

export const statusResource: Resource<LineStatus[]> = {
  path: '/status',
  schema: lineStatusSchema.array(),
  pollMs: 30 * SECOND,
};
