import { useQuery } from '@tanstack/react-query';
import type { KindSummary } from '@ttr/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  recordsUrl,
  rowsQuery,
  withdrawRow,
  type Row,
} from '../../shared/records.repository';
import { ConfirmButton } from '../../shared/ui/confirm-button.component';
import { ExportHeading } from '../../shared/ui/export-heading.component';
import { Field } from '../../shared/ui/field.component';
import { Loaded } from '../../shared/ui/loaded.component';

const MAX_ROWS_SHOWN = 50;

/** As the backend reads a cell. */
function textOf(value: unknown): string {
  if (value === undefined) return '';
  return typeof value === 'string' ? value : JSON.stringify(value);
}

const shown = (value: unknown) => [value].flat().map(textOf).join(' | ');

function TableRow({ kind, row }: { kind: KindSummary; row: Row }) {
  const { t } = useTranslation();
  const key = Object.fromEntries(
    kind.key.map(name => [name, textOf(row[name])]),
  );
  const label = kind.key
    .map(name => shown(row[name]))
    .filter(Boolean)
    .join('/');
  return (
    <tr>
      {kind.columns.map(({ name }) => (
        <td key={name}>
          <span>{shown(row[name])}</span>
        </td>
      ))}
      <td>
        <ConfirmButton
          label={t('records.withdraw')}
          question={t('records.withdrawQuestion', { key: label })}
          perform={() => withdrawRow(kind.name, key)}
        />
      </td>
    </tr>
  );
}

function Table({ kind, rows }: { kind: KindSummary; rows: Row[] }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('');
  const wanted = filter.trim().toLowerCase();
  const visible = rows
    .filter(row =>
      Object.values(row).some(value =>
        shown(value).toLowerCase().includes(wanted),
      ),
    )
    .slice(0, MAX_ROWS_SHOWN);
  return (
    <div className="card">
      <Field
        label={t('records.filter')}
        hint={t('records.showing', {
          shown: visible.length,
          total: rows.length,
        })}
      >
        <input
          type="search"
          value={filter}
          onChange={event => setFilter(event.target.value)}
        />
      </Field>
      <div className="table">
        <table>
          <thead>
            <tr>
              {kind.columns.map(({ name }) => (
                <th key={name}>{name}</th>
              ))}
              <td />
            </tr>
          </thead>
          <tbody>
            {visible.map(row => (
              <TableRow key={JSON.stringify(row)} kind={kind} row={row} />
            ))}
          </tbody>
        </table>
      </div>
    </div>
  );
}

export function PublishedRows({ kind }: { kind: KindSummary }) {
  const { t } = useTranslation();
  const query = useQuery(rowsQuery(kind.name));
  return (
    <section className="stack">
      <ExportHeading
        title={t('records.rows')}
        url={recordsUrl(kind.name)}
        fileName={kind.name}
      />
      <Loaded query={query}>
        {rows =>
          rows.length ? (
            <Table kind={kind} rows={rows} />
          ) : (
            <p className="card empty">{t('records.none')}</p>
          )
        }
      </Loaded>
    </section>
  );
}
