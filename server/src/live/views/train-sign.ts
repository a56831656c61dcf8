import type { TrainSign } from '@ttr/contract';
import { lineOf, stationAt, type Position, type Run } from '@ttr/planner';
import type { Railway } from '../state/places';
import type { Sighting } from '../state/report';
import { timesOf } from '../state/run-times';

/** The timetable's service type and destination, unless a report has changed them. */
export function signOf(
  { network, diagrams }: Railway,
  run: Run,
  position: Position,
  reported?: Sighting,
): TrainSign & { destinationId: string } {
  const { schedule } = network;
  const label = network.labels[schedule.trips.serviceType[run.trip]];
  const said = reported?.serviceType ?? '';
  const sameType = ['', label.name, label.nameEn].some(
    name => name?.toLowerCase() === said.toLowerCase(),
  );
  const serviceType = sameType
    ? { serviceType: label.name, serviceTypeEn: label.nameEn }
    : { serviceType: said };

  const heading = diagrams.headingOf(run, position);
  const end = network.findStation(reported?.destinationId ?? '');
  const asPlanned =
    end === undefined ||
    network.stations[end].id === heading.destinationId ||
    end === stationAt(schedule, run.trip, timesOf(schedule, run).last) ||
    diagrams.of(lineOf(schedule, run.trip)).loop;
  if (asPlanned) return { ...serviceType, ...heading };
  const { id, name, nameEn } = network.stations[end];
  return { ...serviceType, destinationId: id, destination: { name, nameEn } };
}
