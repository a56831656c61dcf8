import {
  departureSchema,
  floorPlanSchema,
  idSchema,
  lockerStatusSchema,
  platformExitSchema,
  stationCrowdingSchema,
  timetableSchema,
} from '@ttr/contract';
import type { StationIndex } from '@ttr/planner';
import { z } from 'zod';
import { notFound } from '../core/refusal';
import type { Api } from '../http/api';
import { sendPrepared } from '../http/prepared-json';
import type { RecordKind } from '../records';
import { openBoards, type BoardParts } from './boards';
import {
  crowdingKind,
  floorPlanKind,
  lockerKind,
  platformExitKind,
} from './kinds';
import { prepareBigTimetables } from './prepare-ahead';
import {
  platformsOf,
  rowsByStation,
  topFloorFirst,
  type PublishedParts,
} from './published';

const querystring = z.object({ stationId: idSchema });

export function stationEndpoints(
  api: Api,
  parts: BoardParts & PublishedParts,
): void {
  const { directory, diagrams } = parts;

  function listByStation<Item>(
    path: string,
    summary: string,
    item: z.ZodType<Item>,
    listAt: (station: StationIndex) => Item[],
  ) {
    const schema = { summary, querystring, response: { 200: z.array(item) } };
    api.get(path, { schema }, ({ query: { stationId } }, reply) => {
      const station = directory.current.network.findStation(stationId);
      if (station === undefined) throw notFound('station', stationId);
      void sendPrepared(reply, listAt(station));
    });
  }

  function published<Row extends { stationId: string }>(kind: RecordKind<Row>) {
    const rows = rowsByStation(parts, kind);
    return (station: StationIndex) => rows.current.get(station) ?? [];
  }

  const boards = openBoards(parts);
  prepareBigTimetables(api, boards.biggest);
  const floorPlans = published(floorPlanKind);
  const platformRows = published(platformExitKind);

  listByStation(
    '/timetable',
    'Timetables by line, direction and type of day',
    timetableSchema,
    boards.timetables,
  );
  listByStation(
    '/departures',
    'The next trains of each line and direction',
    departureSchema,
    boards.departures,
  );
  listByStation(
    '/floorplan',
    'Floor plans, top floor first',
    floorPlanSchema,
    station => topFloorFirst(floorPlans(station)),
  );
  listByStation(
    '/lockers',
    'Coin lockers',
    lockerStatusSchema,
    published(lockerKind),
  );
  listByStation(
    '/platforms',
    'Platforms, with the car for each exit',
    platformExitSchema,
    station =>
      platformsOf(platformRows(station), directory.current, diagrams.current),
  );
  listByStation(
    '/crowding',
    'How crowded the station is',
    stationCrowdingSchema,
    published(crowdingKind),
  );
}
