import { nearestStations, type Point } from '@ttr/contract';
import { useMemo } from 'react';
import { openAppSettings, useLocation } from '../../../../core/device';
import { useStations } from '../../../../shared/directory';
import { useFormat } from '../../../../shared/format';
import { useCommonT } from '../../../../shared/i18n';
import {
  Button,
  Group,
  Notice,
  QueryView,
  Row,
  SectionHeader,
  Skeleton,
} from '../../../../shared/ui';
import { openStation } from '../../links';
import { useT } from '../../strings';
import { StationRow } from '../station-row/station-row.component';

const STATIONS_SHOWN = 3;

function StationsNear({ point }: { point: Point }) {
  const t = useT();
  const format = useFormat();
  const stations = useStations();
  const nearby = useMemo(
    () => nearestStations(stations.data ?? [], point, STATIONS_SHOWN),
    [stations.data, point],
  );
  return (
    <QueryView query={stations}>
      {() => (
        <Group>
          {nearby.map(({ station, metres }) => (
            <StationRow
              key={station.id}
              station={station}
              value={format.distance(metres)}
              onPick={openStation}
            />
          ))}
          {nearby.length === 0 && (
            <Row icon="location-outline" title={t('noneNearby')} />
          )}
        </Group>
      )}
    </QueryView>
  );
}

export function NearestStations() {
  const t = useT();
  const common = useCommonT();
  const { status, point, locate } = useLocation({ auto: true });

  if (status === 'unknown') return null;
  if (status === 'unasked' || status === 'denied') {
    // Once refused, the system won't ask again.
    const turnOn = status === 'denied' ? openAppSettings : locate;
    return (
      <Button
        variant="plain"
        icon="location-outline"
        label={t('turnOnLocation')}
        onPress={() => void turnOn()}
      />
    );
  }
  return (
    <>
      <SectionHeader title={t('nearest')} />
      {point && <StationsNear point={point} />}
      {status === 'locating' && <Skeleton rows={STATIONS_SHOWN} />}
      {status === 'failed' && (
        <Notice
          tone="warning"
          message={t('locationFailed')}
          action={{ label: common('retry'), onPress: () => void locate() }}
        />
      )}
    </>
  );
}
