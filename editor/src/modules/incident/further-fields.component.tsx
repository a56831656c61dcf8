import { MAX_WORDING_LENGTH } from '@ttr/contract';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LinePicker } from '../../shared/network/line-picker.component';
import { useNetwork } from '../../shared/network/network.provider';
import { Field } from '../../shared/ui/field.component';
import type { IncidentValues } from './incident-values';

const TIMES = ['startsAt', 'endsAt'] as const;
const TEXTS = ['causeEn', 'message', 'messageEn'] as const;

/** What a first report can do without. It starts open if any of it is filled in. */
export function FurtherFields() {
  const { t } = useTranslation();
  const { zone } = useNetwork();
  const { control, register, formState } = useFormContext<IncidentValues>();
  const { field: alternatives } = useController({
    control,
    name: 'altTransferLineIds',
  });
  const initial = formState.defaultValues ?? {};
  const isUsed =
    [...TIMES, ...TEXTS, 'throughServiceStopped' as const].some(
      name => initial[name],
    ) || Boolean(initial.altTransferLineIds?.length);
  return (
    <details open={isUsed}>
      <summary>{t('form.more')}</summary>
      <div className="stack">
        <LinePicker
          label={t('common.altLines')}
          value={alternatives.value}
          onChange={alternatives.onChange}
        />
        <label className="check">
          <input type="checkbox" {...register('throughServiceStopped')} />
          {t('form.throughServiceStopped')}
        </label>
        <div className="fields wide">
          {TIMES.map(name => (
            <Field
              key={name}
              label={t(`form.${name}`)}
              hint={t('common.zone', { zone })}
            >
              <input type="datetime-local" {...register(name)} />
            </Field>
          ))}
        </div>
        {TEXTS.map(name => (
          <Field key={name} label={t(`form.${name}`)}>
            <textarea
              rows={name === 'causeEn' ? 1 : 2}
              maxLength={MAX_WORDING_LENGTH}
              {...register(name)}
            />
          </Field>
        ))}
      </div>
    </details>
  );
}
