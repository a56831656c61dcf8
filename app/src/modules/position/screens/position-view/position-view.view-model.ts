import type { Instant, TrainPosition } from '@ttr/contract';
import { useEffect, useState } from 'react';
import { refreshResource, useResource } from '../../../../core/backend';
import { useLines, useLineStatuses } from '../../../../shared/directory';
import { useFormat, type Format } from '../../../../shared/format';
import { useScreenParams } from '../../../../shared/navigation';
import { useDiagram } from '../../../status';
import { useTrain } from '../../hooks/use-train.hook';
import {
  positionsOn,
  tripOf,
  type RunId,
} from '../../repositories/position.repository';
import { markerOf } from '../../rules/markers';
import { isGone, isStale, runKey } from '../../rules/train-words';
import { tIn } from '../../strings';

function freshnessOf(trains: TrainPosition[], format: Format, now: Instant) {
  if (trains.length === 0) return undefined;
  const newest = trains.reduce((a, b) =>
    Date.parse(b.observedAt) > Date.parse(a.observedAt) ? b : a,
  );
  const time = format.clock(newest.observedAt);
  return tIn[format.language](isStale(newest, now) ? 'lastUpdated' : 'live', {
    time,
  });
}

/** The chosen train, whose stops are asked for again whenever its marker has news. */
function useChosenTrain(opened: RunId | undefined, positions: TrainPosition[]) {
  const [chosen, choose] = useState(opened);
  const train = useTrain(chosen);
  const current = train.summary?.position ?? chosen;
  const marker = positions.find(
    position => current && runKey(position) === runKey(current),
  );

  const known = train.trip.data?.position;
  const behind =
    marker &&
    train.trip.data &&
    (marker.observedAt !== known?.observedAt ||
      marker.delayMin !== known.delayMin);
  const news = behind ? `${marker.observedAt} ${marker.delayMin}` : undefined;
  useEffect(() => {
    if (chosen && news) void refreshResource(tripOf(chosen));
  }, [chosen, news]);

  return { chosen, choose, train, marker };
}

export function usePositionViewModel() {
  const { lineId, tripId, serviceDate } = useScreenParams('PositionView');
  const format = useFormat();
  const diagram = useDiagram(lineId);
  const positions = useResource(positionsOn(lineId));
  const selection = useChosenTrain(
    tripId === undefined ? undefined : { tripId, serviceDate },
    positions.data ?? [],
  );
  const { now } = selection.train;

  const trains = (positions.data ?? []).filter(train => !isGone(train, now));
  const stationNames = (id: string) =>
    diagram.data?.rows.find(row => row.stationId === id);
  return {
    lineId,
    line: useLines().byId.get(lineId),
    status: useLineStatuses().byId.get(lineId),
    diagram,
    positions,
    markers: trains.map(train => markerOf(train, stationNames, format, now)),
    freshness: freshnessOf(trains, format, now),
    selection,
    now,
    refresh: () => Promise.all([diagram.refetch(), positions.refetch()]),
  };
}

export type PositionViewModel = ReturnType<typeof usePositionViewModel>;
