import { useQuery } from '@tanstack/react-query';
import { textIn, type KindSummary } from '@ttr/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../shared/i18n/i18n';
import { kindsQuery } from '../../shared/records.repository';
import { Field } from '../../shared/ui/field.component';
import { Loaded } from '../../shared/ui/loaded.component';
import { FileUpload } from './file-upload.component';
import { ImageUpload } from './image-upload.component';
import { PublishedRows } from './published-rows.component';

function Columns({ kind, required }: { kind: KindSummary; required: boolean }) {
  const { t } = useTranslation();
  const columns = kind.columns.filter(column => column.required === required);
  if (columns.length === 0) return null;
  return (
    <div className="field">
      <h3>{t(required ? 'records.required' : 'records.optional')}</h3>
      <p className="row">
        {columns.map(({ name, choices }) => (
          <code key={name}>
            {name}
            {choices && <small> {choices.join(' | ')}</small>}
          </code>
        ))}
      </p>
    </div>
  );
}

function Kinds({ kinds }: { kinds: KindSummary[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [name, setName] = useState<string>();
  const kind = kinds.find(each => each.name === name) ?? kinds[0];
  return (
    <div className="stack">
      <h2>{t('records.upload')}</h2>
      <div className="columns">
        <div className="card">
          <Field label={t('records.kind')}>
            <select
              value={kind.name}
              onChange={event => setName(event.target.value)}
            >
              {kinds.map(each => (
                <option key={each.name} value={each.name}>
                  {textIn(language, each.title, 'name')} ({each.count})
                </option>
              ))}
            </select>
          </Field>
          <FileUpload key={kind.name} kind={kind.name} />
        </div>
        <div className="card">
          <Columns kind={kind} required />
          <Columns kind={kind} required={false} />
          {kind.columns.some(column => column.type === 'image') && (
            <ImageUpload />
          )}
        </div>
      </div>
      <PublishedRows key={kind.name} kind={kind} />
    </div>
  );
}

export function RecordsScreen() {
  const query = useQuery(kindsQuery);
  return <Loaded query={query}>{kinds => <Kinds kinds={kinds} />}</Loaded>;
}
