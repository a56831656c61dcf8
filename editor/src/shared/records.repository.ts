import {
  kindSummarySchema,
  publicationSchema,
  uploadedImageSchema,
} from '@ttr/contract';
import { queryOptions } from '@tanstack/react-query';
import { z } from 'zod';
import { call } from '../core/backend';

const rowSchema = z.record(z.string(), z.unknown());
export type Row = z.infer<typeof rowSchema>;

export interface FileOptions {
  encoding: string;
  replace: boolean;
  dryRun?: boolean;
}

export const recordsUrl = (kind: string): string => `/admin/records/${kind}`;

export const kindsQuery = queryOptions({
  queryKey: ['published', 'kinds'],
  queryFn: () => call(kindSummarySchema.array(), { url: '/admin/records' }),
});

export const rowsQuery = (kind: string) =>
  queryOptions({
    queryKey: ['published', 'rows', kind],
    queryFn: () => call(rowSchema.array(), { url: recordsUrl(kind) }),
  });

export const publishRows = (kind: string, rows: Row[]) =>
  call(publicationSchema, { method: 'PUT', url: recordsUrl(kind), data: rows });

export const publishFile = (kind: string, file: File, params: FileOptions) =>
  call(publicationSchema, {
    method: 'PUT',
    url: recordsUrl(kind),
    params,
    data: file,
  });

export const withdrawRow = (kind: string, key: Record<string, string>) =>
  call(publicationSchema, {
    method: 'DELETE',
    url: recordsUrl(kind),
    params: key,
  });

export const uploadImage = (file: File) =>
  call(uploadedImageSchema, {
    method: 'POST',
    url: '/admin/images',
    data: file,
  });
