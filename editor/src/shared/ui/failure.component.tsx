import { textIn, type Fault } from '@ttr/contract';
import { useTranslation } from 'react-i18next';
import { Refused } from '../../core/backend';
import { useLanguage } from '../i18n/i18n';

function FaultList({ faults }: { faults: readonly Fault[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const placeOf = ({ line, row, column }: Fault) =>
    [
      line && t('faults.line', { line }),
      row && t('faults.row', { row }),
      column,
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <>
      <strong>{t('faults.title')}</strong>
      <ul className="scrolls" tabIndex={0}>
        {faults.map((fault, i) => (
          <li key={i}>
            <strong>{placeOf(fault)}</strong> {textIn(language, fault, 'cause')}
          </li>
        ))}
      </ul>
    </>
  );
}

export function Failure(props: { error: Error | null; onRetry?: () => void }) {
  const { t } = useTranslation();
  const { error, onRetry } = props;
  if (!error) return null;
  const refused = error instanceof Refused ? error : undefined;
  return (
    <div role="alert" className="notice danger">
      {refused?.faults.length ? (
        <FaultList faults={refused.faults} />
      ) : (
        <p>{refused?.message ?? t('common.unreachable')}</p>
      )}
      {onRetry && !refused?.faults.length && (
        <button type="button" onClick={onRetry}>
          {t('common.retry')}
        </button>
      )}
    </div>
  );
}
