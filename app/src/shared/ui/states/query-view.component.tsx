import type { ReactNode } from 'react';
import type { Fetched } from '../../../core/backend';
import { useFormat } from '../../format';
import { useCommonT } from '../../i18n';
import { Notice } from '../basics/notice.component';
import { EmptyState, ErrorState } from './empty-state.component';
import { Skeleton } from './skeleton.component';

/** Appears above older data when the last attempt to renew it failed. */
export function RetryNotice({ query }: { query: Fetched<unknown> }) {
  const t = useCommonT();
  const format = useFormat();
  const { error, isOffline, fetchedAt, refetch } = query;
  if (!error || isOffline || fetchedAt === undefined) return null;
  return (
    <Notice
      tone="warning"
      icon="warning-outline"
      message={t('refreshFailed', { time: format.moment(fetchedAt) })}
      action={{ label: t('retry'), onPress: () => void refetch() }}
    />
  );
}

interface Props<T> {
  query: Fetched<T>;
  /** By default, null and an empty list. */
  isEmpty?: (data: T) => boolean;
  empty?: ReactNode;
  skeleton?: ReactNode;
  children: (data: T) => ReactNode;
}

const isNothing = (data: unknown) =>
  data === null || (Array.isArray(data) && data.length === 0);

/** Draws whichever state a query is in. */
export function QueryView<T>({
  query,
  isEmpty = isNothing,
  empty,
  skeleton = <Skeleton />,
  children,
}: Props<T>) {
  const t = useCommonT();
  const { data, error } = query;

  if (data !== undefined) {
    return (
      <>
        <RetryNotice query={query} />
        {empty !== undefined && isEmpty(data) ? empty : children(data)}
      </>
    );
  }
  if (query.isLoading) return skeleton;
  if (query.isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('nothingSaved')}
        message={t('needsConnection')}
      />
    );
  }
  return error ? <ErrorState error={error} onRetry={query.refetch} /> : null;
}
