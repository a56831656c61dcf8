import { SectionList, View } from 'react-native';
import { joinParts, useFormat } from '../../../../shared/format';
import { useCommonT } from '../../../../shared/i18n';
import {
  EmptyState,
  GroupItem,
  QueryView,
  Screen,
  SectionHeader,
  Text,
  useListProps,
} from '../../../../shared/ui';
import { LineRow } from '../../components/line-row/line-row.component';
import {
  isAffected,
  isUnconfirmed,
  type LineEntry,
} from '../../rules/line-entry';
import { useT } from '../../strings';
import { Filters, ListTop } from './list-top.component';
import { useStyles } from './status-list.style';
import { useStatusList, type StatusListModel } from './status-list.view-model';

/** Counts all of the operator's lines, whichever of them the filters show. */
function OperatorSummary({ lines }: { lines: LineEntry[] }) {
  const t = useT();
  const count = lines.filter(isAffected).length;
  const calm = lines.some(isUnconfirmed)
    ? 'operator.unknown'
    : 'operator.normal';
  if (lines.length < 2) return null;
  return (
    <Text
      variant="caption"
      colour={count > 0 ? 'warning' : 'muted'}
      bold={count > 0}
    >
      {count > 0
        ? t('operator.disrupted', { count, total: lines.length })
        : t(calm)}
    </Text>
  );
}

function LineList({ model }: { model: StatusListModel }) {
  const styles = useStyles();
  const t = useT();
  const common = useCommonT();
  const format = useFormat();
  const { mine, groups, everyLine, search } = model;

  const sections: { key: string; title: string; data: LineEntry[] }[] = [
    ...(mine.length > 0
      ? [{ key: 'mine', title: t('myLines'), data: mine }]
      : []),
    ...groups.map(data => {
      const [{ operator }] = data;
      const named = operator.kind !== 'jr' && operator.kind !== 'other';
      const title = joinParts(
        format.name(operator),
        named && common(`kind.${operator.kind}`),
      );
      return { key: operator.id, title, data };
    }),
  ];

  return (
    <SectionList
      // Another filter starts at the top.
      key={joinParts(model.scopes.chosen, model.kinds.value)}
      {...useListProps(model.refresh)}
      sections={sections}
      keyExtractor={({ line }) => line.id}
      initialNumToRender={16}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={<ListTop model={model} />}
      ListEmptyComponent={
        <View style={styles.nothing}>
          <EmptyState
            icon="search-outline"
            title={t('noMatch', { query: search.query.trim() })}
            action={{
              label: t('noMatch.clear'),
              onPress: () => search.setQuery(''),
            }}
          />
        </View>
      }
      renderSectionHeader={({ section: { key, title } }) => (
        <View style={styles.heading}>
          <SectionHeader
            title={title}
            trailing={
              <OperatorSummary
                lines={everyLine.filter(({ operator }) => operator.id === key)}
              />
            }
          />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <GroupItem index={index} count={section.data.length}>
          <LineRow {...item} />
        </GroupItem>
      )}
    />
  );
}

export function StatusListScreen() {
  const t = useT();
  const common = useCommonT();
  const format = useFormat();
  const model = useStatusList();
  const { fetchedAt } = model.entries;
  const hasLines = model.everyLine.length > 0;

  return (
    <Screen
      title={t('title')}
      subtitle={
        fetchedAt === undefined
          ? undefined
          : joinParts(
              common('updatedAt', { time: format.moment(fetchedAt) }),
              format.zoneLabel,
            )
      }
      savedAt={fetchedAt}
      pinned={hasLines && <Filters scopes={model.scopes} kinds={model.kinds} />}
      scroll={!hasLines}
      onRefresh={model.refresh}
    >
      {hasLines ? (
        <LineList model={model} />
      ) : (
        <QueryView query={model.entries}>
          {() => (
            <EmptyState
              icon="train-outline"
              title={t('noLines')}
              message={t('noLines.hint')}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
