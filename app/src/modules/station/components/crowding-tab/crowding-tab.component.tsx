import type { StationCrowding } from '@ttr/contract';
import { View } from 'react-native';
import { useResource } from '../../../../core/backend';
import { TONES, useTheme } from '../../../../shared/theme';
import { Card, Icon, QueryView, Text } from '../../../../shared/ui';
import { crowdingOf } from '../../repositories/station.repository';
import { useT } from '../../strings';
import { Freshness } from '../freshness/freshness.component';
import { NothingPublished } from '../nothing-published/nothing-published.component';
import { useStyles } from './crowding-tab.style';

const LEVELS = [
  { level: 1, tone: 'success' },
  { level: 2, tone: 'primary' },
  { level: 3, tone: 'warning' },
  { level: 4, tone: 'danger' },
] as const;

type Level = (typeof LEVELS)[number];

/** Four ever larger crowds, of which one is lit. */
function Scale({ lit }: { lit: Level }) {
  const t = useT();
  const styles = useStyles();
  const { colours } = useTheme();
  const { ink, fill } = TONES[lit.tone];
  const light = { backgroundColor: colours[fill], borderColor: colours[ink] };
  return (
    <View
      accessible
      role="img"
      aria-label={t('crowdingLevel', lit)}
      style={styles.scale}
    >
      {LEVELS.map(({ level }) => {
        const colour = level === lit.level ? ink : 'muted';
        const row = LEVELS.slice(0, Math.min(level, 3));
        return (
          <View key={level} style={[styles.step, level === lit.level && light]}>
            {LEVELS.slice(0, level).map(rank => (
              <View key={rank.level} style={styles.people}>
                {row.map(person => (
                  <Icon
                    key={person.level}
                    name="person"
                    size={16}
                    colour={colour}
                  />
                ))}
              </View>
            ))}
            <Text bold variant="secondary" colour={colour}>
              {level}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

function Crowding({ crowding }: { crowding: StationCrowding | undefined }) {
  const t = useT();
  const styles = useStyles();
  const lit = LEVELS.find(({ level }) => level === crowding?.level);
  if (!crowding || !lit) return <NothingPublished tab="crowding" />;
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="headline" colour={TONES[lit.tone].ink}>
        {t(`crowding.${lit.level}`)}
      </Text>
      <Text variant="secondary">{t(`crowdingAdvice.${lit.level}`)}</Text>
      <Scale lit={lit} />
      <Freshness updatedAt={crowding.updatedAt} />
    </Card>
  );
}

export function CrowdingTab({ stationId }: { stationId: string }) {
  return (
    <QueryView query={useResource(crowdingOf(stationId))}>
      {([latest]) => <Crowding crowding={latest} />}
    </QueryView>
  );
}
