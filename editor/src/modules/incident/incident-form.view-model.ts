import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Incident } from '@ttr/contract';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAction } from '../../core/action.hook';
import { useNetwork } from '../../shared/network/network.provider';
import {
  incidentOf,
  problemWith,
  valuesOf,
  type IncidentValues,
} from './incident-values';
import { previewQuery, putIncident } from './incident.repository';

const randomId = () =>
  [...crypto.getRandomValues(new Uint32Array(2))]
    .map(part => part.toString(36))
    .join('');

/** The form has one id for its whole life, so sending it again after a lost reply adds nothing. */
const idFor = (incident?: Incident) =>
  incident?.source === 'editor' ? incident.id : randomId();

export function useIncidentForm() {
  const { zone } = useNetwork();
  const form = useForm({ defaultValues: valuesOf(zone) });
  const [subject, setSubject] = useState<{ id: string; from?: Incident }>(
    () => ({ id: idFor() }),
  );
  const incident = incidentOf(
    useWatch({ control: form.control }) as IncidentValues,
    zone,
  );
  const problem = problemWith(incident);
  const preview = useQuery({
    ...previewQuery(subject.id, problem ? undefined : incident),
    placeholderData: problem ? undefined : keepPreviousData,
  });

  function load(from?: Incident) {
    setSubject({ id: idFor(from), from });
    form.reset(valuesOf(zone, from));
  }
  const publish = useAction(
    () => putIncident(subject.id, incident),
    () => load(),
  );

  return {
    form,
    id: subject.id,
    isUpdate: subject.from !== undefined,
    isDirty: form.formState.isDirty,
    problem,
    preview,
    publish,
    /** Fills the form from an open incident, or empties it. */
    start: (from?: Incident) => {
      publish.reset();
      load(from);
    },
  };
}

export type IncidentFormModel = ReturnType<typeof useIncidentForm>;
