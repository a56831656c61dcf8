import type { Area, Line, Named, Operator, Station } from '@ttr/contract';
import {
  HIGH_SPEED,
  membersOf,
  RAIL,
  stationOfCall,
  type LineIndex,
  type Schedule,
  type StationIndex,
} from '@ttr/planner';
import { groupBy } from '../core/multimap';
import { derive, type Source } from '../core/source';
import type { Network } from '../network';
import type { RecordStore, RowOf } from '../records';
import {
  areaAt,
  colourFor,
  commonest,
  lineKindOf,
  modeOf,
  operatorKindOf,
} from './defaults';
import { linesKind, operatorsKind, stationsKind } from './directory-kinds';

/** The network as riders see it: the feeds' facts under the editor's records. */
export interface Directory {
  readonly network: Network;
  /** Stations and lines are in the order of the schedule's indexes. */
  readonly stations: readonly Station[];
  readonly lines: readonly Line[];
  readonly operators: readonly Operator[];
}

type OperatorRow = RowOf<typeof operatorsKind>;
type LineRow = RowOf<typeof linesKind>;
type StationRow = RowOf<typeof stationsKind>;

const named = (name?: string, nameEn?: string): Named | undefined =>
  name ? { name, nameEn } : undefined;

const namesOf = (facts: Named, row?: Partial<Named>): Named => ({
  name: row?.name ?? facts.name,
  nameEn: row?.nameEn ?? facts.nameEn,
});

const pointOf = ({ stations }: Schedule, station: StationIndex) => ({
  lat: stations.lat[station],
  lon: stations.lon[station],
});

function stationsOn(schedule: Schedule, line: LineIndex): StationIndex[] {
  const { firstCall } = schedule.courses;
  const stations = new Set<StationIndex>();
  for (const course of membersOf(schedule.lines.courses, line)) {
    for (let call = firstCall[course]; call < firstCall[course + 1]; call++) {
      stations.add(stationOfCall(schedule, call));
    }
  }
  return [...stations];
}

/** What the timetable alone says of each line. */
const surveyLines = ({ schedule, lines }: Network) =>
  lines.map((facts, line) => {
    const stations = stationsOn(schedule, line);
    const traits = schedule.lines.traits[line];
    const areas = stations.map(station => areaAt(pointOf(schedule, station)));
    const area: Area | undefined =
      traits & HIGH_SPEED ? 'highspeed' : commonest(areas);
    return { facts, stations, traits, area };
  });

type SurveyedLine = ReturnType<typeof surveyLines>[number];

function operatorsOf(
  network: Network,
  surveyed: readonly SurveyedLine[],
  rows: ReadonlyMap<string, OperatorRow>,
): Operator[] {
  const linesOf = groupBy(surveyed, line => line.facts.operatorId);
  return network.operators.map(facts => {
    const row = rows.get(facts.id);
    const lines = linesOf.get(facts.id) ?? [];
    const railTypes = lines.flatMap(line =>
      line.traits & RAIL ? line.facts.routeType : [],
    );
    const { reportingFrom: from, reportingTo: to } = row ?? {};
    return {
      id: facts.id,
      ...namesOf(facts, row),
      kind: row?.kind ?? operatorKindOf(facts, railTypes),
      area:
        row?.area ??
        commonest(lines.flatMap(line => line.area ?? [])) ??
        'other',
      reportingThresholdMin: row?.reportingThresholdMin,
      reportingHours: from && to ? { from, to } : undefined,
    };
  });
}

/** An operator's region is a default; "partner" and "other" say whose lines they are, and hold. */
function areaOf({ area }: SurveyedLine, operatorArea?: Area): Area {
  const isForeign = operatorArea === 'partner' || operatorArea === 'other';
  if (area === 'highspeed' && !isForeign) return area;
  return operatorArea ?? area ?? 'other';
}

function lineOf(
  line: SurveyedLine,
  operator: Operator,
  shared?: OperatorRow,
  row?: LineRow,
): Line {
  const { facts, traits, stations } = line;
  const up = named(row?.upName, row?.upNameEn);
  const down = named(row?.downName, row?.downNameEn);
  return {
    id: facts.id,
    ...namesOf(facts, row),
    operatorId: operator.id,
    area: row?.area ?? areaOf(line, shared?.area),
    mode: modeOf(traits),
    kind: row?.kind ?? lineKindOf(facts.routeType, operator.kind),
    code: row?.code ?? facts.code,
    colour: row?.colour ?? facts.colour ?? colourFor(facts.name),
    directionNames: up && down && { up, down },
    positionsSupported:
      row?.positionsSupported ??
      shared?.positionsSupported ??
      ((traits & RAIL) !== 0 && stations.length > 0),
    partnerAppUrl: row?.partnerAppUrl ?? shared?.partnerAppUrl,
    appStoreUrl: row?.appStoreUrl ?? shared?.appStoreUrl,
    playStoreUrl: row?.playStoreUrl ?? shared?.playStoreUrl,
  };
}

function stationsOf(
  network: Network,
  surveyed: readonly SurveyedLine[],
  rows: readonly StationRow[],
): Station[] {
  const rowAt = new Map(
    rows.map(row => [network.findStation(row.stationId), row]),
  );
  const lineIds = network.stations.map((): string[] => []);
  const railFirst = surveyed.toSorted(
    (a, b) => (b.traits & RAIL) - (a.traits & RAIL),
  );
  for (const { facts, stations } of railFirst) {
    for (const station of stations) lineIds[station].push(facts.id);
  }
  return network.stations.map((facts, station) => {
    const row = rowAt.get(station);
    const codes = row?.codes?.length ? row.codes : facts.codes;
    const { lat, lon } = pointOf(network.schedule, station);
    return {
      id: facts.id,
      ...namesOf(facts, row),
      kana: row?.kana ?? facts.kana,
      lat: Number(lat.toFixed(6)),
      lon: Number(lon.toFixed(6)),
      lineIds: lineIds[station],
      codes: codes.length > 0 ? codes : undefined,
      region: named(row?.region, row?.regionEn),
      size: facts.size,
    };
  });
}

export function openDirectory({
  network,
  records,
}: {
  network: Source<Network>;
  records: RecordStore;
}): Source<Directory> {
  const surveyed = derive([network], surveyLines);
  const stations = derive(
    [network, surveyed, records.rows(stationsKind)],
    stationsOf,
  );
  const railways = derive(
    [network, surveyed, records.rows(operatorsKind), records.rows(linesKind)],
    (network, surveyed, operatorRows, lineRows) => {
      const shared = new Map(operatorRows.map(row => [row.operatorId, row]));
      const own = new Map(lineRows.map(row => [row.lineId, row]));
      const operators = operatorsOf(network, surveyed, shared);
      const byId = groupBy(operators, operator => operator.id);
      const lines = surveyed.flatMap(line =>
        (byId.get(line.facts.operatorId) ?? []).map(operator =>
          lineOf(
            line,
            operator,
            shared.get(operator.id),
            own.get(line.facts.id),
          ),
        ),
      );
      return { operators, lines };
    },
  );
  return derive(
    [network, stations, railways],
    (network, stations, railways) => ({
      network,
      stations,
      ...railways,
    }),
  );
}
