import { queryOptions, skipToken } from '@tanstack/react-query';
import {
  incidentPreviewSchema,
  incidentSchema,
  lineDiagramSchema,
  SECOND,
  type IncidentInput,
} from '@ttr/contract';
import { z } from 'zod';
import { call } from '../../core/backend';

const urlOf = (id: string) => `/admin/incidents/${encodeURIComponent(id)}`;

export const incidentsQuery = queryOptions({
  queryKey: ['published', 'incidents'],
  queryFn: () => call(incidentSchema.array(), { url: '/admin/incidents' }),
  // Feeds and other editors publish too.
  refetchInterval: 5 * SECOND,
});

export const diagramQuery = (lineId?: string) =>
  queryOptions({
    queryKey: ['diagram', lineId],
    queryFn: lineId
      ? () => call(lineDiagramSchema, { url: '/diagram', params: { lineId } })
      : skipToken,
  });

export const previewQuery = (id: string, incident?: IncidentInput) =>
  queryOptions({
    queryKey: ['preview', id, incident],
    queryFn: incident
      ? ({ signal }) =>
          call(incidentPreviewSchema, {
            method: 'POST',
            url: '/admin/incidents/preview',
            params: { id },
            data: incident,
            signal,
          })
      : skipToken,
    gcTime: 0,
  });

export const putIncident = (id: string, incident: IncidentInput) =>
  call(incidentSchema, { method: 'PUT', url: urlOf(id), data: incident });

export const resolveIncident = (id: string) =>
  call(z.unknown(), { method: 'DELETE', url: urlOf(id) });
