import { useState } from 'react';
import { FlatList, View } from 'react-native';
import {
  Button,
  EmptyState,
  GroupItem,
  QueryView,
  Sheet,
  useListProps,
} from '../../../../shared/ui';
import type { Wish } from '../../rules/timetable-choice';
import { useT } from '../../strings';
import { NothingPublished } from '../nothing-published/nothing-published.component';
import { HourRow } from './hour-row.component';
import { Legend } from './legend.component';
import { NextTrains } from './next-trains.component';
import { Selectors } from './selectors.component';
import { useStyles } from './timetable-tab.style';
import { useTimetableTab } from './timetable-tab.view-model';

interface Props {
  stationId: string;
  wish: Wish;
  onWish: (wish: Wish) => void;
  onRefresh: () => unknown;
}

export function TimetableTab({ stationId, wish, onWish, onRefresh }: Props) {
  const t = useT();
  const styles = useStyles();
  const { timetables, choice, grid, hours, currentHour, showEarlier } =
    useTimetableTab(stationId, wish);
  const [legendOpen, setLegendOpen] = useState(false);
  const legend =
    choice && grid && hours.length > 0 ? (
      <Legend grid={grid} table={choice.table} />
    ) : null;

  const tools = legend ? (
    <View style={styles.tools}>
      <Button
        variant="plain"
        icon="information-circle-outline"
        label={t('legend')}
        onPress={() => setLegendOpen(true)}
      />
      {showEarlier && (
        <Button
          variant="plain"
          icon="chevron-up"
          label={t('earlierTrains')}
          onPress={showEarlier}
        />
      )}
    </View>
  ) : (
    <EmptyState icon="moon-outline" title={t('noTrainsThatDay')} />
  );

  const head = (
    <View style={styles.head}>
      <QueryView
        query={timetables}
        empty={<NothingPublished tab="timetable" />}
      >
        {() =>
          choice && (
            <>
              <Selectors choice={choice} onWish={onWish} />
              <View>
                <View style={styles.head}>
                  {choice.isToday && (
                    <NextTrains stationId={stationId} table={choice.table} />
                  )}
                </View>
                {tools}
              </View>
            </>
          )
        }
      </QueryView>
    </View>
  );

  return (
    <>
      <FlatList
        {...useListProps(onRefresh)}
        data={hours}
        keyExtractor={({ hour }) => hour}
        initialNumToRender={6}
        ListHeaderComponent={head}
        ListFooterComponent={legend}
        renderItem={({ item, index }) =>
          choice ? (
            <GroupItem index={index} count={hours.length}>
              <HourRow
                hour={item}
                table={choice.table}
                current={item.hour === currentHour}
              />
            </GroupItem>
          ) : null
        }
      />
      <Sheet
        open={legendOpen}
        onClose={() => setLegendOpen(false)}
        title={t('legend')}
      >
        {legend}
      </Sheet>
    </>
  );
}
