import { View } from 'react-native';
import { joinParts, useFormat } from '../../../../shared/format';
import { useCommonT } from '../../../../shared/i18n';
import { navigate } from '../../../../shared/navigation';
import {
  Group,
  Pills,
  RetryNotice,
  Row,
  SearchField,
} from '../../../../shared/ui';
import { useT } from '../../strings';
import { useStyles } from './status-list.style';
import type { StatusListModel } from './status-list.view-model';

export function Filters({
  scopes,
  kinds,
}: Pick<StatusListModel, 'scopes' | 'kinds'>) {
  const t = useT();
  const common = useCommonT();
  return (
    <View>
      <Pills
        label={t('areas')}
        value={scopes.value}
        onChange={scopes.choose}
        options={scopes.options.map(({ scope, count }) => ({
          value: scope,
          label:
            scope === 'disrupted' ? t('disrupted') : common(`area.${scope}`),
          count,
        }))}
      />
      {kinds.options.length > 0 && (
        <Pills
          label={t('kinds')}
          value={kinds.value}
          onChange={kinds.choose}
          options={[
            { value: 'all', label: t('allKinds') },
            ...kinds.options.map(({ kind, count }) => ({
              value: kind,
              label: common(`kind.${kind}`),
              count,
            })),
          ]}
        />
      )}
    </View>
  );
}

export function ListTop({ model }: { model: StatusListModel }) {
  const styles = useStyles();
  const t = useT();
  const format = useFormat();
  const { entries, search, boardPublishedAt } = model;
  return (
    <View style={styles.top}>
      <RetryNotice query={entries} />
      <SearchField
        label={t('search')}
        value={search.query}
        onChange={search.setQuery}
      />
      {!search.searching && (
        <Group>
          <Row
            icon="map-outline"
            title={t('board')}
            subtitle={joinParts(
              t('board.hint'),
              boardPublishedAt && format.moment(boardPublishedAt),
            )}
            onPress={() => navigate('DisruptionMap')}
          />
        </Group>
      )}
    </View>
  );
}
