import { z } from 'zod';
import { defineKind, reference, type RecordKind } from '../records';

const groupName = z.string().min(1).max(100);
const amount = z.number().int().min(0).max(100_000_000);
const kilometres = z.number().positive().max(100_000);
const post = z.number().min(-10_000).max(10_000);

/** `paper` is the same as `ic` where it is left empty. */
const prices = { ic: amount, paper: amount.optional() };

export const fareGroupsKind = defineKind({
  name: 'fare-groups',
  title: { name: '運賃グループ', nameEn: 'Fare groups' },
  key: ['fareGroup'],
  schema: z
    .object({
      fareGroup: groupName,
      operatorIds: z.array(reference.operator).optional(),
      lineIds: z.array(reference.line).optional(),
      perBoarding: z.boolean().optional(),
    })
    .refine(row => [row.operatorIds, row.lineIds].some(ids => ids?.length), {
      path: ['operatorIds'],
      error: 'Give operatorIds, lineIds or both',
    }),
});

export const fareBandsKind = defineKind({
  name: 'fare-bands',
  title: { name: '距離別運賃', nameEn: 'Fares by distance' },
  key: ['fareGroup', 'upToKm'],
  set: ['fareGroup'],
  schema: z.object({ fareGroup: groupName, upToKm: kilometres, ...prices }),
});

export const kilometrePostsKind = defineKind({
  name: 'kilometre-posts',
  title: { name: '営業キロ', nameEn: 'Kilometre posts' },
  key: ['lineId', 'stationId'],
  set: ['lineId'],
  schema: z.object({
    lineId: reference.line,
    stationId: reference.station,
    km: post,
    /** The station's second post, where a loop comes back to it. */
    closingKm: post.optional(),
  }),
});

export const surchargesKind = defineKind({
  name: 'surcharges',
  title: { name: '特急料金', nameEn: 'Surcharges' },
  key: ['operatorId', 'serviceType', 'upToKm'],
  set: ['operatorId', 'serviceType'],
  schema: z.object({
    operatorId: reference.operator,
    serviceType: z.string().min(1).max(100),
    upToKm: kilometres,
    ...prices,
  }),
});

export const fareDiscountsKind = defineKind({
  name: 'fare-discounts',
  title: { name: '乗継割引', nameEn: 'Transfer discounts' },
  key: ['fareGroup', 'otherGroup'],
  schema: z.object({
    fareGroup: groupName,
    otherGroup: groupName,
    ...prices,
    stationIds: z.array(reference.station).optional(),
    upToKm: kilometres.optional(),
  }),
});

export const fareKinds: RecordKind[] = [
  fareGroupsKind,
  fareBandsKind,
  kilometrePostsKind,
  surchargesKind,
  fareDiscountsKind,
];
