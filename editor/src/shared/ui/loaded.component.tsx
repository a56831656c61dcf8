import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Failure } from './failure.component';

interface Props<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  children: (data: Data) => ReactNode;
}

/** A failed reload is shown above what was loaded before, which stays. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  const { t } = useTranslation();
  const { data, error } = query;
  return (
    <>
      <Failure error={error} onRetry={() => void query.refetch()} />
      {data === undefined
        ? !error && <p className="empty">{t('common.loading')}</p>
        : children(data)}
    </>
  );
}
