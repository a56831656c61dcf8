import type { LockerStatus } from '@ttr/contract';
import { View } from 'react-native';
import { useResource } from '../../../../core/backend';
import { useFormat } from '../../../../shared/format';
import { Card, QueryView, Tag, Text } from '../../../../shared/ui';
import { lockersOf } from '../../repositories/station.repository';
import { banksOf, type LockerBank } from '../../rules/lockers';
import { useT } from '../../strings';
import { Freshness } from '../freshness/freshness.component';
import { NothingPublished } from '../nothing-published/nothing-published.component';
import { useStyles } from './lockers-tab.style';

function Size({ locker: { size, free, total } }: { locker: LockerStatus }) {
  const t = useT();
  const styles = useStyles();
  return (
    <View accessible style={[styles.size, free === 0 && styles.full]}>
      <Text variant="caption">{t(`size.${size}`)}</Text>
      <Text bold colour={free === 0 ? 'danger' : 'success'}>
        {free === 0 ? t('full') : t('free', { count: free })}
      </Text>
      <Text variant="caption" colour="muted">
        {t('ofTotal', { count: total })}
      </Text>
    </View>
  );
}

function Bank({ bank: { place, sizes, updatedAt } }: { bank: LockerBank }) {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  return (
    <Card style={styles.bank}>
      <View style={styles.place}>
        <Text bold role="heading">
          {format.text(place, 'location')}
        </Text>
        {place.insideGates !== undefined && (
          <Tag
            label={t(place.insideGates ? 'insideGates' : 'outsideGates')}
            tone={place.insideGates ? 'primary' : 'neutral'}
          />
        )}
      </View>
      <View style={styles.sizes}>
        {sizes.map(locker => (
          <Size key={locker.lockerId + locker.size} locker={locker} />
        ))}
      </View>
      <Freshness updatedAt={updatedAt} />
    </Card>
  );
}

export function LockersTab({ stationId }: { stationId: string }) {
  return (
    <QueryView
      query={useResource(lockersOf(stationId))}
      empty={<NothingPublished tab="lockers" />}
    >
      {lockers =>
        banksOf(lockers).map(bank => <Bank key={bank.key} bank={bank} />)
      }
    </QueryView>
  );
}
