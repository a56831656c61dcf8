import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import {
  fetchResource,
  imageResource,
  pinResources,
  useOnline,
  useResource,
  type Resource,
} from '../../../../core/backend';
import { useAppActive } from '../../../../core/device';
import {
  floorPlansOf,
  platformsOf,
  timetablesOf,
} from '../../repositories/station.repository';
import { selectFavourites } from '../../store/favourites.slice';

const pinOwner = (stationId: string) => `station:${stationId}`;

/** A failure leaves the stored copy as it is, and the next launch or connection tries again. */
const fetchAhead = (resource: Resource<unknown>) =>
  void fetchResource(resource).catch(() => undefined);

function KeptStation({ stationId }: { stationId: string }) {
  const online = useOnline();
  const active = useAppActive();
  const { data: plans, isLoading } = useResource(floorPlansOf(stationId));

  useEffect(() => {
    // Until the plans are read back, their pictures' earlier pins have to stand.
    if (isLoading) return;
    const resources = [
      timetablesOf(stationId),
      platformsOf(stationId),
      ...(plans ?? []).map(({ imageUrl }) => imageResource(imageUrl)),
    ];
    pinResources(pinOwner(stationId), [floorPlansOf(stationId), ...resources]);
    if (online && active) resources.forEach(fetchAhead);
  }, [stationId, plans, isLoading, online, active]);

  return null;
}

/** Keeps every favourite's timetable, floor plans and platforms on the phone. */
export function FavouriteKeeper() {
  const favourites = useSelector(selectFavourites);
  const before = useRef(favourites);

  useEffect(() => {
    before.current
      .filter(
        ({ stationId }) =>
          !favourites.some(kept => kept.stationId === stationId),
      )
      .forEach(({ stationId }) => pinResources(pinOwner(stationId), []));
    before.current = favourites;
  }, [favourites]);

  return favourites.map(({ id, stationId }) => (
    <KeptStation key={id} stationId={stationId} />
  ));
}
