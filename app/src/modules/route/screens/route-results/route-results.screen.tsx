import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import {
  Pills,
  RetryNotice,
  Screen,
  useListProps,
} from '../../../../shared/ui';
import { AdviceList } from '../../components/advice/advice-list.component';
import { NoReply } from '../../components/advice/no-reply.component';
import { OptionsButton } from '../../components/options-sheet/options-button.component';
import { AxisRuler } from '../../components/route-list/axis-ruler.component';
import { EarlierLater } from '../../components/route-list/earlier-later.component';
import { RouteList } from '../../components/route-list/route-list.component';
import { useClockAxis } from '../../hooks/use-clock-axis.hook';
import { SORTS, type Sort } from '../../rules/ranking';
import type { Search } from '../../rules/search';
import { adviceFor } from '../../wording/advice';
import { searchSummary, tripName } from '../../wording/search-words';
import { useWords } from '../../wording/words';
import { useStyles } from './route-results.style';
import { useRouteResults } from './route-results.view-model';

/** The ruler, among the scroll view's children. */
const STICKY = [1];

/** Another search, or another order, starts from the top of the list. */
function useBackToTop(search: Search, sort: Sort) {
  const list = useRef<ScrollView>(null);
  const isOpen = useRef(false);
  useEffect(() => {
    // Scrolling a list that has only just appeared would force an early layout.
    if (isOpen.current) list.current?.scrollTo({ y: 0, animated: false });
    isOpen.current = true;
  }, [search, sort]);
  return list;
}

export function RouteResultsScreen() {
  const styles = useStyles();
  const words = useWords();
  const { t } = words;
  const model = useRouteResults();
  const { search, results } = model;
  const { routes, notice } = results.data ?? {};
  const [listWidth, setListWidth] = useState<number>();
  const axis = useClockAxis(routes, listWidth);
  const list = useBackToTop(search, model.sort);
  const isEmpty = routes?.length === 0;
  const told = notice ?? (isEmpty ? ({ kind: 'no-route' } as const) : null);

  return (
    <Screen
      scroll={false}
      title={tripName(words, search)}
      subtitle={searchSummary(words, search)}
      actions={<OptionsButton />}
      savedAt={results.fetchedAt}
      pinned={
        !isEmpty && (
          <Pills
            label={t('sort')}
            options={SORTS.map(value => ({ value, label: t(`sort.${value}`) }))}
            value={model.sort}
            onChange={model.setSort}
          />
        )
      }
    >
      <ScrollView
        ref={list}
        {...useListProps(model.refresh)}
        stickyHeaderIndices={STICKY}
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.width > 0) setListWidth(layout.width);
        }}
      >
        <View style={styles.messages}>
          {routes ? (
            <RetryNotice query={results} />
          ) : (
            <NoReply query={results} />
          )}
          {told && (
            <AdviceList
              advice={adviceFor(words, told, search)}
              onFollow={model.follow}
            />
          )}
        </View>
        <View>{axis && <AxisRuler axis={axis} />}</View>
        {routes && axis && (
          <View style={styles.routes}>
            <RouteList
              routes={routes}
              axis={axis}
              sort={model.sort}
              timeMode={search.timeMode}
              troubleOf={model.troubleOf}
              onOpen={model.open}
            />
            <EarlierLater
              routes={routes}
              timeMode={search.timeMode}
              disabled={results.isOffline}
              onChange={model.changeSearch}
            />
          </View>
        )}
      </ScrollView>
    </Screen>
  );
}
