import { useMutation } from '@tanstack/react-query';
import type { Publication } from '@ttr/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../core/action.hook';
import { publishFile } from '../../shared/records.repository';
import { Failure } from '../../shared/ui/failure.component';
import { Field } from '../../shared/ui/field.component';
import { FileField } from '../../shared/ui/file-field.component';

interface Upload {
  file?: File;
  encoding: string;
  replace: boolean;
}

const ENCODINGS = ['UTF-8', 'Shift_JIS', 'UTF-16LE'];
const CHANGES = ['added', 'changed', 'withdrawn'] as const;
const MAX_KEYS_SHOWN = 10;

function Changes({ publication }: { publication: Publication }) {
  const { t } = useTranslation();
  const { dryRun, unchanged } = publication;
  return (
    <div role="status" className={`notice ${dryRun ? 'primary' : 'success'}`}>
      <strong>{t(dryRun ? 'records.wouldChange' : 'records.done')}</strong>
      <ul>
        {CHANGES.map(change => {
          const keys = publication[change];
          return (
            <li key={change}>
              {t(`records.${change}`, { count: keys.length })}{' '}
              <small>
                {keys.slice(0, MAX_KEYS_SHOWN).join(', ')}
                {keys.length > MAX_KEYS_SHOWN && ' …'}
              </small>
            </li>
          );
        })}
        <li>{t('records.unchanged', { count: unchanged })}</li>
      </ul>
    </div>
  );
}

/** Every choice is tried as a dry run, and only a file that passed can be published. */
function useUpload(kind: string) {
  const [upload, setUpload] = useState<Upload>({
    encoding: ENCODINGS[0],
    replace: false,
  });
  const send = ({ file, ...options }: Required<Upload>, dryRun: boolean) =>
    publishFile(kind, file, { ...options, dryRun });
  const trial = useMutation({
    mutationFn: (tried: Required<Upload>) => send(tried, true),
  });
  const publish = useAction(
    (tried: Required<Upload>) => send(tried, false),
    () => {
      trial.reset();
      setUpload({ encoding: upload.encoding, replace: false });
    },
  );
  function change(changed: Partial<Upload>) {
    const next = { ...upload, ...changed };
    setUpload(next);
    if (!publish.busy) publish.reset();
    if (next.file) trial.mutate({ ...next, file: next.file });
  }
  return { upload, change, trial, publish };
}

export function FileUpload({ kind }: { kind: string }) {
  const { t } = useTranslation();
  const { upload, change, trial, publish } = useUpload(kind);
  const publication = trial.data ?? publish.result;
  return (
    <>
      <FileField
        label={t('records.file')}
        hint={t('records.fileHint')}
        accept=".csv,.tsv,.txt,.json"
        chosen={upload.file}
        onChoose={file => change({ file })}
      />
      <Field label={t('records.encoding')}>
        <select
          value={upload.encoding}
          onChange={event => change({ encoding: event.target.value })}
        >
          {ENCODINGS.map(encoding => (
            <option key={encoding}>{encoding}</option>
          ))}
        </select>
      </Field>
      <label className="check">
        <input
          type="checkbox"
          checked={upload.replace}
          onChange={event => change({ replace: event.target.checked })}
        />
        {t('records.replace')}
      </label>
      {trial.isPending && <p className="empty">{t('common.loading')}</p>}
      <Failure error={trial.error} onRetry={() => change({})} />
      <Failure error={publish.error} />
      {publication && <Changes publication={publication} />}
      <div className="row end">
        <button
          className="filled"
          disabled={!trial.isSuccess || publish.busy}
          onClick={() => trial.variables && publish.run(trial.variables)}
        >
          {t('common.publish')}
        </button>
      </div>
    </>
  );
}
