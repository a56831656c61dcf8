import type { Incident } from '@ttr/contract';
import { joinParts, useFormat } from '../../../../shared/format';
import { useCommonT } from '../../../../shared/i18n';
import { navigate, useScreenParams } from '../../../../shared/navigation';
import {
  EmptyState,
  Group,
  QueryView,
  Row,
  Screen,
  SectionHeader,
} from '../../../../shared/ui';
import { LineBell } from '../../../alert';
import { IncidentFacts } from '../../components/incident-card/incident-facts.component';
import { StatusCard } from '../../components/incident-card/status-card.component';
import { UpdateList } from '../../components/incident-card/update-list.component';
import {
  AltTransferLines,
  LineGroup,
} from '../../components/line-row/line-group.component';
import type { LineEntry } from '../../rules/line-entry';
import { useT } from '../../strings';
import { useLineStatus } from './line-status.view-model';

interface CardsProps {
  title: string;
  incidents: Incident[] | undefined;
  when: (incident: Incident) => string;
}

function IncidentCards({ title, incidents = [], when }: CardsProps) {
  if (incidents.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      {incidents.map(incident => (
        <StatusCard key={incident.id} item={incident} when={when(incident)} />
      ))}
    </>
  );
}

function LineReport({ line, status }: LineEntry) {
  const t = useT();
  const common = useCommonT();
  const format = useFormat();
  const [incident, ...others] = status.incidents;
  const updated = ({ updatedAt }: { updatedAt: string }) =>
    joinParts(
      common('updatedAt', { time: format.moment(updatedAt) }),
      format.zoneLabel,
    );

  return (
    <>
      <StatusCard item={status} when={updated(status)}>
        {incident && (
          <IncidentFacts
            line={line}
            incident={incident}
            expectedResumeAt={status.expectedResumeAt}
          />
        )}
      </StatusCard>
      <IncidentCards
        title={t('otherIncidents')}
        incidents={others}
        when={updated}
      />
      <LineGroup
        title={t('upstream')}
        hint={t('upstream.hint')}
        lineIds={status.upstreamLineIds}
      />
      <AltTransferLines lineIds={status.altTransferLineIds} />
      {incident && <UpdateList updates={incident.updates} />}
      <IncidentCards
        title={t('planned')}
        incidents={status.planned}
        when={({ startsAt, updatedAt }) =>
          format.dayAndClock(startsAt ?? updatedAt)
        }
      />
      {line.positionsSupported && (
        <Group>
          <Row
            icon="train-outline"
            title={t('positions')}
            onPress={() => navigate('PositionView', { lineId: line.id })}
          />
        </Group>
      )}
    </>
  );
}

export function LineStatusScreen() {
  const t = useT();
  const { lineId } = useScreenParams('LineStatus');
  const { title, subtitle, isKnown, entry } = useLineStatus(lineId);

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      actions={isKnown && <LineBell lineId={lineId} />}
      savedAt={entry.fetchedAt}
      onRefresh={entry.refetch}
    >
      <QueryView
        query={entry}
        empty={
          <EmptyState
            icon="train-outline"
            title={t('line.unknown')}
            message={t('line.unknown.hint')}
          />
        }
      >
        {found => found && <LineReport {...found} />}
      </QueryView>
    </Screen>
  );
}
