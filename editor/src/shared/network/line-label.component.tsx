import { textIn } from '@ttr/contract';
import { useLanguage } from '../i18n/i18n';
import { useNetwork } from './network.provider';

/** A line that the timetable no longer has goes by its id. */
export function useLineName(): (id: string) => string {
  const language = useLanguage();
  const { lines } = useNetwork();
  return id => textIn(language, lines.get(id) ?? { name: id }, 'name');
}

export function LineLabel({ id }: { id: string }) {
  const line = useNetwork().lines.get(id);
  const nameOf = useLineName();
  return (
    <span className="line">
      <span
        className="line-code"
        style={{ borderColor: line?.colour }}
        aria-hidden
      >
        {line?.code?.slice(0, 3)}
      </span>
      {nameOf(id)}
    </span>
  );
}
