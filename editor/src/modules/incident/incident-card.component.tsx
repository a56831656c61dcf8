import { textIn, type Incident } from '@ttr/contract';
import { useTranslation } from 'react-i18next';
import { now } from '../../core/backend';
import { useLanguage } from '../../shared/i18n/i18n';
import {
  LineLabel,
  useLineName,
} from '../../shared/network/line-label.component';
import { showTime } from '../../shared/network/local-time';
import { useNetwork } from '../../shared/network/network.provider';
import { ConfirmButton } from '../../shared/ui/confirm-button.component';
import { resolveIncident } from './incident.repository';

const TONES = { suspended: 'danger', delay: 'warning', info: 'primary' };

export function IncidentCard(props: {
  incident: Incident;
  onUpdate: () => void;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { zone } = useNetwork();
  const nameOf = useLineName();
  const { incident, onUpdate } = props;
  const { id, state, startsAt, source } = incident;
  const facts = [
    startsAt &&
      Date.parse(startsAt) > now() &&
      t('incidents.starts', { time: showTime(startsAt, zone) }),
    t('incidents.updated', { time: showTime(incident.updatedAt, zone) }),
    source === 'feed' && t('incidents.fromFeed'),
  ];
  return (
    <article className="card">
      <div className="row">
        <h3 className="row grow">
          {incident.lineIds.map(lineId => (
            <LineLabel key={lineId} id={lineId} />
          ))}
        </h3>
        <span className={`badge ${TONES[state]}`}>{t(`states.${state}`)}</span>
      </div>
      <p>{textIn(language, incident, 'message')}</p>
      <div className="row end">
        <small className="grow">{facts.filter(Boolean).join(' · ')}</small>
        <button onClick={onUpdate}>
          {t(source === 'feed' ? 'incidents.override' : 'incidents.update')}
        </button>
        <ConfirmButton
          label={t('incidents.resolve')}
          question={t('incidents.resolveQuestion', {
            lines: incident.lineIds.map(nameOf).join(', '),
          })}
          perform={() => resolveIncident(id)}
        />
      </div>
    </article>
  );
}
