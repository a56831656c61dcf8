import type { Fetched } from '../../../../core/backend';
import { goBack } from '../../../../shared/navigation';
import { EmptyState, ErrorState, Skeleton } from '../../../../shared/ui';
import { useWords } from '../../wording/words';

/** Stands in for the routes until the backend has answered. */
export function NoReply({ query }: { query: Fetched<unknown> }) {
  const { t, common } = useWords();
  const { error } = query;
  if (query.isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('searchOffline')}
        message={common('needsConnection')}
      />
    );
  }
  if (!error) return <Skeleton />;
  if (error.isFinal) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('searchRefused')}
        message={t('searchRefusedHelp')}
        action={{ label: t('changeSearch'), onPress: goBack }}
      />
    );
  }
  return (
    <ErrorState
      error={error}
      title={t(error.kind === 'timeout' ? 'tooSlow' : 'searchFailed')}
      onRetry={query.refetch}
    />
  );
}
