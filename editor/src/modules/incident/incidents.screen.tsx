import { useQuery } from '@tanstack/react-query';
import type { Incident } from '@ttr/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirm } from '../../shared/ui/confirm.component';
import { Loaded } from '../../shared/ui/loaded.component';
import { IncidentCard } from './incident-card.component';
import { IncidentForm } from './incident-form.component';
import { useIncidentForm } from './incident-form.view-model';
import { incidentsQuery } from './incident.repository';

export function IncidentsScreen() {
  const { t } = useTranslation();
  const incidents = useQuery(incidentsQuery);
  const model = useIncidentForm();
  const heading = useRef<HTMLHeadingElement>(null);
  const [waiting, setWaiting] = useState<{ incident?: Incident }>();

  function start(incident?: Incident) {
    model.start(incident);
    heading.current?.focus();
  }
  const askToStart = (incident?: Incident) =>
    model.isDirty ? setWaiting({ incident }) : start(incident);

  return (
    <div className="columns">
      <section className="stack">
        <h2 ref={heading} tabIndex={-1}>
          {t(model.isUpdate ? 'form.update' : 'form.new')}
        </h2>
        <IncidentForm
          key={model.id}
          model={model}
          onCancel={() => askToStart()}
        />
      </section>
      <section className="stack">
        <h2>{t('incidents.open')}</h2>
        <Loaded query={incidents}>
          {open =>
            open.length === 0 ? (
              <p className="card empty">{t('incidents.none')}</p>
            ) : (
              open.map(incident => (
                <IncidentCard
                  key={incident.id}
                  incident={incident}
                  onUpdate={() => askToStart(incident)}
                />
              ))
            )
          }
        </Loaded>
      </section>
      {waiting && (
        <Confirm
          question={t('incidents.discardQuestion')}
          action={t('incidents.discard')}
          onConfirm={() => start(waiting.incident)}
          onClose={() => setWaiting(undefined)}
        />
      )}
    </div>
  );
}
