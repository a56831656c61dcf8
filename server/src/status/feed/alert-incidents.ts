import { MAX_WORDING_LENGTH, SECOND, type IncidentInput } from '@ttr/contract';
import type { transit_realtime } from 'gtfs-realtime-bindings';
import { getOrAdd } from '../../core/multimap';
import { isoIn } from '../present-incident';
import type { Atlas } from '../section';
import { scopesOf } from './alert-scope';

type Alert = transit_realtime.IAlert;

/** By GTFS-Realtime's `Effect`: no service, reduced service, significant delays. */
const STATES: Partial<Record<number, IncidentInput['state']>> = {
  1: 'suspended',
  2: 'delay',
  3: 'delay',
};

/** By GTFS-Realtime's `Cause`. Each is one of the common causes, which have English. */
const CAUSES: Partial<Record<number, string>> = {
  3: '設備故障',
  4: 'ストライキ',
  5: 'デモ',
  6: '事故',
  8: '悪天候',
  9: '保守作業',
  10: '工事',
  11: '警察の活動',
  12: '急病人救護',
};

const MAX_PERIODS = 100;

/** Feeds write "for ever" as a huge number. */
const NEVER = Date.UTC(2200, 0);

function textOf(alert: Alert, inLanguage: (tag: string) => boolean) {
  const texts = [alert.headerText, alert.descriptionText].map(field =>
    field?.translation
      ?.find(({ language }) => inLanguage(language ?? ''))
      ?.text.trim(),
  );
  const whole = [...new Set(texts)].filter(Boolean).join('\n');
  return whole.slice(0, MAX_WORDING_LENGTH) || undefined;
}

function wordingOf(alert: Alert) {
  const messageEn = textOf(alert, tag => /^en\b/i.test(tag));
  const message =
    textOf(alert, tag => /^ja(-JP)?$/i.test(tag)) ??
    textOf(alert, tag => tag === '') ??
    (messageEn ? undefined : textOf(alert, () => true));
  return { message, messageEn, cause: CAUSES[alert.cause ?? 0] };
}

function periodsOf(atlas: Atlas, { activePeriod }: Alert) {
  if (!activePeriod?.length) return [{}];
  const iso = (instant: number) =>
    instant > 0 && instant < NEVER ? isoIn(atlas, instant) : undefined;
  return activePeriod
    .map(({ start, end }) => [Number(start) * SECOND, Number(end) * SECOND])
    .filter(([start]) => !(start >= NEVER))
    .slice(0, MAX_PERIODS)
    .map(([start, end]) => ({ startsAt: iso(start), endsAt: iso(end) }));
}

/** Lines that an alert affects alike share an incident, so their riders get one message. */
function partsOf(atlas: Atlas, feed: string, alert: Alert): IncidentInput[] {
  const parts = new Map<string, IncidentInput>();
  for (const scope of scopesOf(atlas, feed, alert.informedEntity ?? [])) {
    const { lineId, partial, ...place } = scope;
    const state = (partial ? undefined : STATES[alert.effect ?? 0]) ?? 'info';
    const key = JSON.stringify([state, place]);
    const part = getOrAdd(parts, key, (): IncidentInput => ({
      lineIds: [],
      state,
      ...place,
    }));
    part.lineIds.push(lineId);
  }
  return [...parts.values()];
}

/** One incident for each period and each differently affected part. None if it names no known line. */
export function incidentsOf(
  atlas: Atlas,
  feed: string,
  alert: Alert,
): IncidentInput[] {
  const wording = wordingOf(alert);
  const parts = partsOf(atlas, feed, alert);
  return periodsOf(atlas, alert).flatMap(period =>
    parts.map(part => ({ ...part, ...wording, ...period })),
  );
}
