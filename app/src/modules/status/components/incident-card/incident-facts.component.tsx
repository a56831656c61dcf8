import { isTrouble, type Incident, type Line } from '@ttr/contract';
import { View } from 'react-native';
import { useLines } from '../../../../shared/directory';
import { useFormat } from '../../../../shared/format';
import { Text } from '../../../../shared/ui';
import { useT } from '../../strings';
import { SectionStrip } from '../section-strip/section-strip.component';
import { useStyles } from './incident-card.style';

function Fact({
  label,
  value,
}: {
  label: string;
  value: string | false | undefined;
}) {
  const styles = useStyles();
  if (!value) return null;
  return (
    <View accessible style={styles.fact}>
      <Text variant="secondary" colour="muted">
        {label}
      </Text>
      <Text bold variant="secondary" style={styles.factValue}>
        {value}
      </Text>
    </View>
  );
}

interface Props {
  line: Line;
  incident: Incident;
  expectedResumeAt: string | undefined;
}

/** The fields of the incident that decides a line's state. */
export function IncidentFacts({ line, incident, expectedResumeAt }: Props) {
  const t = useT();
  const format = useFormat();
  const lines = useLines().byId;
  const { cause, causeEn, state } = incident;
  const isOpen = incident.resolvedAt === undefined;
  const others = incident.lineIds.flatMap(id =>
    id === line.id ? [] : (lines.get(id) ?? []),
  );
  const resumption = expectedResumeAt
    ? t('resumption.about', { time: format.moment(expectedResumeAt) })
    : t('resumption.unknown');

  return (
    <>
      <Fact
        label={t('cause')}
        value={cause && format.text({ cause, causeEn }, 'cause')}
      />
      <Fact
        label={t('resumption')}
        value={isOpen && state === 'suspended' && resumption}
      />
      <Fact
        label={t('throughService')}
        value={
          isOpen &&
          incident.throughServiceStopped &&
          t('throughService.stopped')
        }
      />
      <Fact
        label={t('alsoOn')}
        value={isOpen && isTrouble(state) && others.map(format.name).join(', ')}
      />
      {isOpen && incident.fromStationId !== undefined && (
        <SectionStrip line={line} incident={incident} />
      )}
    </>
  );
}
