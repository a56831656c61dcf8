import type { Incident, Line } from '@ttr/contract';
import { View } from 'react-native';
import { useFormat } from '../../../../shared/format';
import { TONES, useTheme } from '../../../../shared/theme';
import { Icon, STATE_LOOKS, Text } from '../../../../shared/ui';
import { useDiagram } from '../../repositories/status.repository';
import { sectionStrip, type Stretch } from '../../rules/section-strip';
import { useT } from '../../strings';
import { useStyles } from './section-strip.style';

interface Props {
  line: Line;
  incident: Incident;
}

/** The affected stretch is dashed and its stations marked, since a line's own colour may be red. */
export function SectionStrip({ line, incident }: Props) {
  const styles = useStyles();
  const { colours } = useTheme();
  const t = useT();
  const format = useFormat();
  const diagram = useDiagram(line.id).data;
  const { fromStationId = '', toStationId = '' } = incident;
  const items = diagram
    ? sectionStrip(diagram, fromStationId, toStationId)
    : [];
  const names = items.flatMap(({ station, affected }) =>
    station && affected ? format.name(station) : [],
  );
  if (items.length === 0) return null;

  const { icon, tone } = STATE_LOOKS[incident.state];
  const { ink, fill } = TONES[tone];
  const track = (stretch: Stretch | undefined) => (
    <View
      style={[
        styles.track,
        stretch === 'running' && { backgroundColor: line.colour },
      ]}
    >
      {stretch === 'affected' && (
        <View style={[styles.dash, { backgroundColor: colours[ink] }]} />
      )}
    </View>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('section.label', { from: names[0], to: names.at(-1) })}
    >
      {items.map(({ station, skipped, affected, above, below }, i) => (
        <View
          key={i}
          style={[
            styles.item,
            affected && { backgroundColor: colours[fill] },
            affected && above !== 'affected' && styles.sectionTop,
            affected && below !== 'affected' && styles.sectionBottom,
          ]}
        >
          <View style={styles.rail}>
            {track(above)}
            {station && affected && <Icon name={icon} size={18} colour={ink} />}
            {station && !affected && (
              <View style={[styles.stop, { borderColor: line.colour }]} />
            )}
            {track(below)}
          </View>
          <Text
            variant={station ? 'secondary' : 'caption'}
            colour={affected ? 'text' : 'muted'}
            bold={affected && above !== below}
            style={styles.name}
          >
            {station
              ? format.name(station)
              : t('stationsBetween', { count: skipped })}
          </Text>
        </View>
      ))}
    </View>
  );
}
