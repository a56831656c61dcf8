import type { Timetable } from '@ttr/contract';
import { useLineStatuses } from '../../../../shared/directory';
import { useFormat } from '../../../../shared/format';
import { useCommonT } from '../../../../shared/i18n';
import { navigate } from '../../../../shared/navigation';
import { Group, Notice, STATE_LOOKS } from '../../../../shared/ui';
import { useNextTrains } from '../../hooks/use-next-trains.hook';
import { sameWay } from '../../rules/next-trains';
import { useT } from '../../strings';
import { DepartureRow } from '../departure-row/departure-row.component';

const TRAINS_SHOWN = 2;

function LineTrouble({ lineId }: { lineId: string }) {
  const t = useT();
  const common = useCommonT();
  const format = useFormat();
  const status = useLineStatuses().byId.get(lineId);
  if (!status || status.state === 'normal') return null;
  return (
    <Notice
      {...STATE_LOOKS[status.state]}
      title={common(`state.${status.state}`)}
      message={format.text(status, 'message')}
      action={{
        label: t('details'),
        onPress: () => navigate('LineStatus', { lineId }),
      }}
    />
  );
}

/** What is happening now on a timetable's line and direction. */
export function NextTrains({
  stationId,
  table,
}: {
  stationId: string;
  table: Timetable;
}) {
  const t = useT();
  const common = useCommonT();
  const { trains = [], now, board } = useNextTrains(stationId);
  return (
    <>
      <LineTrouble lineId={table.lineId} />
      {board.error && !board.isOffline && (
        <Notice
          tone="warning"
          message={t('boardFailed')}
          action={{
            label: common('retry'),
            onPress: () => void board.refetch(),
          }}
        />
      )}
      <Group>
        {trains
          .filter(train => sameWay(train, table))
          .slice(0, TRAINS_SHOWN)
          .map(train => (
            <DepartureRow
              key={train.tripId + train.scheduledDep}
              departure={train}
              stationId={stationId}
              now={now}
            />
          ))}
      </Group>
    </>
  );
}
