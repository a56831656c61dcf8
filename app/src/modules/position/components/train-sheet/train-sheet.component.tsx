import type { TrainPosition } from '@ttr/contract';
import { useFormat } from '../../../../shared/format';
import { navigate } from '../../../../shared/navigation';
import { Button, Notice, QueryView, Sheet, Tag } from '../../../../shared/ui';
import type { Train } from '../../hooks/use-train.hook';
import { stopsFrom } from '../../rules/journey';
import { titleOf } from '../../rules/train-words';
import { useT } from '../../strings';
import { CarCrowding } from '../car-crowding/car-crowding.component';
import { StopList } from '../stop-list/stop-list.component';

interface Props {
  lineId: string;
  train: Train;
  /** The marker that was tapped, which names the train until its stops arrive. */
  tapped?: TrainPosition;
  onClose: () => void;
}

export const showPosition = ({
  lineId,
  tripId,
  serviceDate,
}: TrainPosition): void =>
  navigate('PositionView', { lineId, tripId, serviceDate });

export function TrainSheet({ lineId, train, tapped, onClose }: Props) {
  const t = useT();
  const format = useFormat();
  const { trip, summary, now } = train;
  const position = summary?.position;
  return (
    <Sheet
      open
      modal={false}
      onClose={onClose}
      title={summary?.title ?? (tapped ? titleOf(tapped, format) : t('train'))}
      subtitle={summary?.place}
      trailing={summary?.tag && <Tag {...summary.tag} />}
    >
      <QueryView query={trip}>
        {() =>
          summary && (
            <>
              {summary.notice && <Notice {...summary.notice} />}
              {position && position.lineId !== lineId && (
                <Button
                  variant="outlined"
                  label={t('showPosition')}
                  onPress={() => showPosition(position)}
                />
              )}
              {position && <CarCrowding crowding={position.crowding} />}
              <StopList
                summary={summary}
                stops={stopsFrom(summary.stops, summary.next)}
                now={now}
              />
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}
