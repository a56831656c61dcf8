import {
  areaSchema,
  clockTimeSchema,
  colourSchema,
  operatorKindSchema,
} from '@ttr/contract';
import { z } from 'zod';
import { defineKind, reference, type RecordKind } from '../records';

const text = z.string().max(100).optional();

/** Schemes that run code, read the phone's files, or hand either to a browser. */
const UNSAFE_SCHEME =
  /^(?:javascript|vbscript|data|blob|file|filesystem|content|about|view-source|intent|jar|android-app|chrome|ms-\w+):/i;

const appLink = z
  .string()
  .max(500)
  .regex(
    /^[a-z][a-z\d+.-]+:\/\/[^\s\p{C}]*$/iu,
    'Expected a link such as myapp://lines/1 or https://…',
  )
  .refine(
    link => !UNSAFE_SCHEME.test(link),
    'Expected an app or web link, not a script or a file',
  )
  .optional();

const storeLink = z
  .url({
    protocol: /^(?:https|market|itms-apps)$/,
    error: 'Expected a store page as https://…',
  })
  .max(500)
  .optional();

const names = { name: text, nameEn: text };

const standing = {
  kind: operatorKindSchema.optional(),
  area: areaSchema.optional(),
};

/** Set for an operator, they hold for each of its lines that has none of its own. */
const positions = {
  positionsSupported: z.boolean().optional(),
  partnerAppUrl: appLink,
  appStoreUrl: storeLink,
  playStoreUrl: storeLink,
};

export const operatorsKind = defineKind({
  name: 'operators',
  title: { name: '事業者', nameEn: 'Operators' },
  key: ['operatorId'],
  schema: z
    .object({
      operatorId: reference.operator,
      ...names,
      ...standing,
      reportingThresholdMin: z.number().int().positive().max(180).optional(),
      reportingFrom: clockTimeSchema.optional(),
      reportingTo: clockTimeSchema.optional(),
      ...positions,
    })
    .refine(row => !row.reportingFrom === !row.reportingTo, {
      path: ['reportingTo'],
      error: 'Give both reportingFrom and reportingTo, or neither',
    }),
});

export const linesKind = defineKind({
  name: 'lines',
  title: { name: '路線', nameEn: 'Lines' },
  key: ['lineId'],
  schema: z
    .object({
      lineId: reference.line,
      ...names,
      ...standing,
      code: z.string().max(6).optional(),
      colour: colourSchema.optional(),
      upName: text,
      upNameEn: text,
      downName: text,
      downNameEn: text,
      ...positions,
    })
    .refine(row => !row.upName === !row.downName, {
      path: ['downName'],
      error: 'Give both upName and downName, or neither',
    }),
});

export const stationsKind = defineKind({
  name: 'stations',
  title: { name: '駅', nameEn: 'Stations' },
  key: ['stationId'],
  schema: z.object({
    stationId: reference.station,
    ...names,
    kana: text,
    codes: z.array(z.string().max(10)).max(30).optional(),
    region: text,
    regionEn: text,
  }),
});

export const directoryKinds: RecordKind[] = [
  operatorsKind,
  linesKind,
  stationsKind,
];
