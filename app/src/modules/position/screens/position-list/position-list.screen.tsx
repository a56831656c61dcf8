import { SectionList } from 'react-native';
import { useFormat } from '../../../../shared/format';
import {
  EmptyState,
  GroupItem,
  QueryView,
  RetryNotice,
  Screen,
  SearchField,
  SectionHeader,
  useListProps,
} from '../../../../shared/ui';
import { LineRow } from '../../components/line-row/line-row.component';
import { useT } from '../../strings';
import { usePositionListViewModel } from './position-list.view-model';

export function PositionListScreen() {
  const t = useT();
  const format = useFormat();
  const { query, setQuery, source, groups, statuses, refresh } =
    usePositionListViewModel();
  const nothing = query.trim() ? (
    <EmptyState
      icon="search-outline"
      title={t('noMatch', { query })}
      message={t('noMatchHint')}
    />
  ) : (
    <EmptyState icon="train-outline" title={t('noLines')} />
  );

  return (
    <Screen
      title={t('title')}
      scroll={false}
      savedAt={statuses.fetchedAt ?? source.fetchedAt}
      pinned={
        <SearchField label={t('search')} value={query} onChange={setQuery} />
      }
    >
      <SectionList
        {...useListProps(refresh)}
        sections={groups}
        extraData={statuses.byId}
        keyExtractor={line => line.id}
        initialNumToRender={20}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={
          groups.length > 0 ? <RetryNotice query={statuses} /> : null
        }
        ListEmptyComponent={
          <QueryView<unknown> query={source}>{() => nothing}</QueryView>
        }
        renderSectionHeader={({ section }) => (
          <SectionHeader title={format.name(section.operator)} />
        )}
        renderItem={({ item, index, section }) => (
          <GroupItem index={index} count={section.data.length}>
            <LineRow
              line={item}
              operator={section.operator}
              status={statuses.byId.get(item.id)}
            />
          </GroupItem>
        )}
      />
    </Screen>
  );
}
