import type { IncidentInput } from '@ttr/contract';
import { Refusal } from '../core/refusal';
import { timeOf } from './report';
import { linesOf, sectionOn, type Atlas } from './section';

const invalid = (message: string) => new Refusal('invalid-incident', message);

function checkIds({ directory: { network } }: Atlas, facts: IncidentInput) {
  for (const id of [...facts.lineIds, ...(facts.altTransferLineIds ?? [])]) {
    if (network.findLine(id) === undefined) {
      throw new Refusal('unknown-line', `There is no line "${id}".`);
    }
  }
  for (const id of [facts.fromStationId, facts.toStationId]) {
    if (id !== undefined && network.findStation(id) === undefined) {
      throw new Refusal('unknown-station', `There is no station "${id}".`);
    }
  }
}

function checkSection(atlas: Atlas, facts: IncidentInput) {
  const { fromStationId: from, toStationId: to } = facts;
  if (from === undefined && to === undefined) return;
  if (from === undefined || to === undefined) {
    throw invalid('A section needs both fromStationId and toStationId.');
  }
  const { directory } = atlas;
  if (
    directory.network.findStation(from) === directory.network.findStation(to)
  ) {
    throw invalid('A section needs two different stations.');
  }
  const lines = linesOf(directory, facts.lineIds);
  const apart = lines.filter(line => !sectionOn(atlas, line, facts).ends);
  // A delay may spread to lines beyond its section; a suspension would close all of such a line.
  const tolerated = facts.state === 'suspended' ? 0 : lines.length - 1;
  if (apart.length > tolerated) {
    const { id } = directory.lines[apart[0]];
    throw invalid(
      `The section from "${from}" to "${to}" is not on line "${id}". Change the stations, or give that line an incident of its own.`,
    );
  }
}

/** Refuses what the schema can't see, and gives the incident with no line named twice. */
export function checkIncident(
  atlas: Atlas,
  input: IncidentInput,
): IncidentInput {
  const facts = { ...input, lineIds: [...new Set(input.lineIds)] };
  checkIds(atlas, facts);
  checkSection(atlas, facts);
  if (timeOf(facts.endsAt, Infinity) <= timeOf(facts.startsAt, -Infinity)) {
    throw invalid('endsAt must be later than startsAt.');
  }
  return facts;
}
