import type { Route } from '@ttr/contract';
import { memo } from 'react';
import { View } from 'react-native';
import { TONES } from '../../../../shared/theme';
import { Card, Tag, Text } from '../../../../shared/ui';
import type { ClockAxis } from '../../rules/clock-axis';
import type { TroubleOf } from '../../rules/journey';
import type { Sort } from '../../rules/ranking';
import { routeRemark } from '../../wording/route-remark';
import { fareText, timesText } from '../../wording/route-words';
import { spokenSummary } from '../../wording/spoken-summary';
import { useWords } from '../../wording/words';
import { TimelineBar } from '../timeline-bar/timeline-bar.component';
import { useStyles } from './route-card.style';

interface Props {
  route: Route;
  axis: ClockAxis;
  tags: readonly Sort[] | undefined;
  troubleOf: TroubleOf;
  onOpen: (route: Route) => void;
}

export const RouteCard = memo(function RouteCard({
  route,
  axis,
  tags = [],
  troubleOf,
  onOpen,
}: Props) {
  const styles = useStyles();
  const words = useWords();
  const { t, format } = words;
  const remark = routeRemark(words, route, troubleOf);
  const fare = fareText(words, route.fare, route);

  return (
    <Card
      label={spokenSummary(words, route, tags, troubleOf)}
      onPress={() => onOpen(route)}
      style={styles.card}
    >
      <View style={styles.row}>
        <Text
          variant="headline"
          colour={route.rideable ? 'text' : 'muted'}
          style={styles.times}
        >
          {timesText(words, route)}
        </Text>
        {!route.rideable && <Tag tone="danger" label={t('notRunning')} />}
        {tags.length > 0 && (
          <View style={styles.tags}>
            {tags.map(tag => (
              <Tag key={tag} tone="primary" label={t(`tag.${tag}`)} />
            ))}
          </View>
        )}
      </View>
      <TimelineBar route={route} axis={axis} troubleOf={troubleOf} />
      <View style={styles.row}>
        <Text variant="secondary" colour="muted" style={styles.facts}>
          <Text bold colour="text">
            {format.duration(route.duration)}
          </Text>
          {`\u00a0· ${t('transfers', { count: route.transfers })}\u00a0· `}
          {route.fare === null ? (
            fare
          ) : (
            <Text bold colour="text">
              {fare}
            </Text>
          )}
        </Text>
        {remark && (
          <Text
            variant="caption"
            colour={TONES[remark.tone].ink}
            bold={remark.tone !== 'neutral'}
            style={styles.facts}
          >
            {remark.text}
          </Text>
        )}
      </View>
    </Card>
  );
});
