import {
  COMMON_CAUSES,
  MAX_WORDING_LENGTH,
  MINUTE,
  textIn,
} from '@ttr/contract';
import { useId } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { now } from '../../core/backend';
import { useLanguage } from '../../shared/i18n/i18n';
import { toLocalTime } from '../../shared/network/local-time';
import { useNetwork } from '../../shared/network/network.provider';
import { Field } from '../../shared/ui/field.component';
import type { IncidentValues } from './incident-values';

const STATES = ['suspended', 'delay', 'info'] as const;
const USUAL_WAITS_MIN = [15, 30, 60];

/** An estimate is announced to the five minutes. */
const ROUNDED_TO = 5 * MINUTE;

function ResumptionFields() {
  const { t } = useTranslation();
  const { zone } = useNetwork();
  const { register, setValue } = useFormContext<IncidentValues>();
  function expectIn(minutes: number) {
    const at = Math.round((now() + minutes * MINUTE) / ROUNDED_TO) * ROUNDED_TO;
    setValue('expectedResumeAt', toLocalTime(at, zone), { shouldDirty: true });
  }
  return (
    <div className="row bottom">
      <Field label={t('form.expectedResumeAt')}>
        <input type="datetime-local" {...register('expectedResumeAt')} />
      </Field>
      <div className="pills">
        {USUAL_WAITS_MIN.map(minutes => (
          <button
            key={minutes}
            type="button"
            className="pill"
            onClick={() => expectIn(minutes)}
          >
            {t('form.inMinutes', { minutes })}
          </button>
        ))}
      </div>
    </div>
  );
}

/** What is wrong, why, and for how long. */
export function CauseFields() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, register } = useFormContext<IncidentValues>();
  const state = useWatch({ control, name: 'state' });
  const causesId = useId();
  return (
    <>
      <fieldset className="segments">
        <legend>{t('form.state')}</legend>
        {STATES.map(option => (
          <label key={option}>
            <input type="radio" value={option} {...register('state')} />
            {t(`states.${option}`)}
          </label>
        ))}
      </fieldset>
      <Field label={t('form.cause')}>
        <input
          list={causesId}
          autoComplete="off"
          maxLength={MAX_WORDING_LENGTH}
          {...register('cause')}
        />
      </Field>
      <datalist id={causesId}>
        {COMMON_CAUSES.map(cause => (
          <option key={cause.name} value={textIn(language, cause, 'name')} />
        ))}
      </datalist>
      {state === 'suspended' && <ResumptionFields />}
      {state === 'delay' && (
        <Field label={t('form.delayMin')}>
          <input inputMode="numeric" {...register('delayMin')} />
        </Field>
      )}
    </>
  );
}
