import { View } from 'react-native';
import { joinParts, useFormat } from '../../../../shared/format';
import {
  Button,
  Card,
  Notice,
  QueryView,
  Screen,
  Tag,
  Text,
} from '../../../../shared/ui';
import { CarCrowding } from '../../components/car-crowding/car-crowding.component';
import { StopList } from '../../components/stop-list/stop-list.component';
import { showPosition } from '../../components/train-sheet/train-sheet.component';
import { useT } from '../../strings';
import { useStyles } from './train-stops.style';
import { useTrainStopsViewModel } from './train-stops.view-model';

export function TrainStopsScreen() {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const { trip, summary, hiddenCount, showEarlier, ...list } =
    useTrainStopsViewModel();
  const position = summary?.position;
  const start = trip.data?.calls[0];

  return (
    <Screen
      title={summary?.title ?? t('train')}
      subtitle={
        trip.data && joinParts(format.name(trip.data.line), format.zoneLabel)
      }
      savedAt={trip.fetchedAt}
      onRefresh={trip.refetch}
      footer={
        position && (
          <Button
            icon="train-outline"
            label={t('showPosition')}
            onPress={() => showPosition(position)}
          />
        )
      }
    >
      <QueryView query={trip}>
        {() =>
          summary && (
            <>
              {summary.notice && <Notice {...summary.notice} />}
              <Card style={styles.card}>
                <View style={styles.state}>
                  <Text variant="secondary" style={styles.place}>
                    {summary.place ?? (start && format.day(start.scheduledDep))}
                  </Text>
                  {summary.tag && <Tag {...summary.tag} />}
                </View>
                {position && <CarCrowding crowding={position.crowding} />}
                {hiddenCount > 0 && (
                  <Button
                    variant="plain"
                    icon="chevron-up"
                    label={t('earlierStops', { count: hiddenCount })}
                    onPress={showEarlier}
                  />
                )}
                <StopList summary={summary} {...list} />
              </Card>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
