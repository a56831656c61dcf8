import { textIn } from '@ttr/contract';
import { useId, useState, type KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n/i18n';
import { findLines } from './find-lines';
import { LineLabel, useLineName } from './line-label.component';
import { useNetwork } from './network.provider';

interface Props {
  label: string;
  value: readonly string[];
  onChange: (lineIds: string[]) => void;
}

const MAX_MATCHES = 8;
const STEPS: Partial<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 };

function ChosenLines({ value, onChange }: Omit<Props, 'label'>) {
  const { t } = useTranslation();
  const nameOf = useLineName();
  return (
    <div className="pills">
      {value.map(id => (
        <button
          key={id}
          type="button"
          className="pill chosen"
          aria-label={t('lines.remove', { name: nameOf(id) })}
          onClick={() => onChange(value.filter(other => other !== id))}
        >
          <LineLabel id={id} /> ×
        </button>
      ))}
    </div>
  );
}

/** Type a few letters and press Enter. */
export function LinePicker({ label, value, onChange }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { lines, operators } = useNetwork();
  const id = useId();
  const [query, setQuery] = useState('');
  const [active, setActive] = useState(0);
  const matches = findLines(query, lines.values(), operators)
    .filter(line => !value.includes(line.id))
    .slice(0, MAX_MATCHES);
  const isOpen = matches.length > 0;

  function search(text: string) {
    setQuery(text);
    setActive(0);
  }
  function choose(lineId: string) {
    onChange([...value, lineId]);
    search('');
  }
  function onKeyDown(event: KeyboardEvent) {
    // While kana are being converted, these keys belong to the input method.
    if (event.nativeEvent.isComposing || !isOpen) return;
    const step = STEPS[event.key];
    if (step) setActive((active + step + matches.length) % matches.length);
    else if (event.key === 'Enter')
      choose((matches.at(active) ?? matches[0]).id);
    else return;
    event.preventDefault();
  }

  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {value.length > 0 && <ChosenLines value={value} onChange={onChange} />}
      <input
        id={id}
        type="search"
        role="combobox"
        autoComplete="off"
        placeholder={t('lines.search')}
        aria-expanded={isOpen}
        aria-controls={`${id}-list`}
        aria-activedescendant={isOpen ? `${id}-${active}` : undefined}
        value={query}
        onChange={event => search(event.target.value)}
        onKeyDown={onKeyDown}
      />
      <ul id={`${id}-list`} role="listbox" aria-label={label} hidden={!isOpen}>
        {matches.map((line, i) => (
          <li
            key={line.id}
            id={`${id}-${i}`}
            role="option"
            aria-selected={i === active}
            onClick={() => choose(line.id)}
          >
            <LineLabel id={line.id} />
            <small>
              {textIn(
                language,
                operators.get(line.operatorId) ?? { name: '' },
                'name',
              )}
            </small>
          </li>
        ))}
      </ul>
      {lines.size === 0 && <small>{t('lines.noTimetable')}</small>}
      {lines.size > 0 && query.trim() && !isOpen && (
        <small role="status">{t('lines.none')}</small>
      )}
    </div>
  );
}
