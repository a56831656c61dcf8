import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  refreshResource,
  useResource,
  type Resource,
} from '../../../../core/backend';
import { useLines } from '../../../../shared/directory';
import { useScreenParams } from '../../../../shared/navigation';
import { useStation } from '../../hooks/use-station.hook';
import {
  crowdingOf,
  departuresOf,
  floorPlansOf,
  lockersOf,
  platformsOf,
  timetablesOf,
} from '../../repositories/station.repository';
import { linesOf } from '../../rules/station-names';
import type { Wish } from '../../rules/timetable-choice';
import {
  selectFavourites,
  starred,
  unstarred,
} from '../../store/favourites.slice';

export const TABS = [
  'timetable',
  'floorPlan',
  'lockers',
  'platforms',
  'crowding',
] as const;
type Tab = (typeof TABS)[number];

const RESOURCES: Record<Tab, (stationId: string) => Resource<unknown>> = {
  timetable: timetablesOf,
  floorPlan: floorPlansOf,
  lockers: lockersOf,
  platforms: platformsOf,
  crowding: crowdingOf,
};

export function useStationDetail() {
  const { stationId } = useScreenParams('StationDetail');
  const dispatch = useDispatch();
  const station = useStation(stationId);
  const lines = useLines().byId;
  const isFavourite = useSelector(selectFavourites).some(
    kept => kept.stationId === stationId,
  );
  const [tab, setTab] = useState<Tab>('timetable');
  // Shared by the tabs, so that a line picked in one is picked in the other.
  const [wish, setWish] = useState<Wish>({});
  const shown = useResource(RESOURCES[tab](stationId));

  return {
    stationId,
    station,
    lines: station ? linesOf(station, lines) : [],
    isFavourite,
    toggleFavourite: () =>
      dispatch(isFavourite ? unstarred(stationId) : starred(stationId)),
    tab,
    setTab,
    wish,
    onWish: (change: Wish) => setWish({ ...wish, ...change }),
    savedAt: shown.fetchedAt,
    refresh: () =>
      Promise.all([shown.refetch(), refreshResource(departuresOf(stationId))]),
  };
}
