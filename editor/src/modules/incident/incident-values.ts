import {
  COMMON_CAUSES,
  incidentInputSchema,
  type Direction,
  type Incident,
  type IncidentInput,
} from '@ttr/contract';
import { fromLocalTime, toLocalTime } from '../../shared/network/local-time';

/** An incident as the form's fields hold it: an empty text for whatever is not said. */
export function valuesOf(zone: string, incident?: Incident) {
  const local = (instant?: string) =>
    instant ? toLocalTime(Date.parse(instant), zone) : '';
  const direction: Direction | '' = incident?.direction ?? '';
  return {
    lineIds: incident?.lineIds ?? [],
    state: incident?.state ?? 'suspended',
    fromStationId: incident?.fromStationId ?? '',
    toStationId: incident?.toStationId ?? '',
    direction,
    // As typed: generated wording must follow the next update, not be frozen into it.
    cause: incident?.typed?.cause ?? '',
    causeEn: incident?.typed?.causeEn ?? '',
    message: incident?.typed?.message ?? '',
    messageEn: incident?.typed?.messageEn ?? '',
    delayMin: incident?.delayMin?.toString() ?? '',
    expectedResumeAt: local(incident?.expectedResumeAt),
    startsAt: local(incident?.startsAt),
    endsAt: local(incident?.endsAt),
    altTransferLineIds: incident?.altTransferLineIds ?? [],
    throughServiceStopped: incident?.throughServiceStopped ?? false,
  };
}

export type IncidentValues = ReturnType<typeof valuesOf>;

export type Problem = 'lines' | 'section' | 'delayMin' | 'endsAt';

const said = (text: string) => text.trim() || undefined;

/** The page offers the common causes in the editor's language, but `cause` is Japanese. */
const inJapanese = (cause?: string) =>
  COMMON_CAUSES.find(
    ({ nameEn }) => nameEn.toLowerCase() === cause?.toLowerCase(),
  )?.name ?? cause;

/** A field that the chosen state hides says nothing, whatever it still holds. */
export function incidentOf(
  values: IncidentValues,
  zone: string,
): IncidentInput {
  const { state, altTransferLineIds } = values;
  const delay = state === 'delay' ? said(values.delayMin) : undefined;
  const resume = state === 'suspended' ? values.expectedResumeAt : '';
  return {
    lineIds: values.lineIds,
    state,
    fromStationId: said(values.fromStationId),
    toStationId: said(values.toStationId),
    direction: values.direction || undefined,
    cause: inJapanese(said(values.cause)),
    causeEn: said(values.causeEn),
    message: said(values.message),
    messageEn: said(values.messageEn),
    delayMin: delay ? Number(delay.normalize('NFKC')) : undefined,
    expectedResumeAt: fromLocalTime(resume, zone),
    startsAt: fromLocalTime(values.startsAt, zone),
    endsAt: fromLocalTime(values.endsAt, zone),
    altTransferLineIds: altTransferLineIds.length
      ? altTransferLineIds
      : undefined,
    throughServiceStopped: values.throughServiceStopped || undefined,
  };
}

/** What the editor has still to fill in, before the backend is asked for the wording. */
export function problemWith(incident: IncidentInput): Problem | undefined {
  const { fromStationId: from, toStationId: to, startsAt, endsAt } = incident;
  if (incident.lineIds.length === 0) return 'lines';
  if ((from ?? to) && (!from || !to || from === to)) return 'section';
  const { delayMin } = incidentInputSchema.shape;
  if (!delayMin.safeParse(incident.delayMin).success) return 'delayMin';
  if (startsAt && endsAt && Date.parse(endsAt) <= Date.parse(startsAt)) {
    return 'endsAt';
  }
  return undefined;
}
