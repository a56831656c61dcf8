import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../core/action.hook';
import { LinePicker } from '../../shared/network/line-picker.component';
import { useNetwork } from '../../shared/network/network.provider';
import { Failure } from '../../shared/ui/failure.component';
import { Field } from '../../shared/ui/field.component';
import { FileField, IMAGE_TYPES } from '../../shared/ui/file-field.component';
import { publishBoard } from './board.repository';

const EMPTY = {
  description: '',
  descriptionEn: '',
  altTransferLineIds: [] as string[],
  expiresAt: '',
};

export function BoardForm() {
  const { t } = useTranslation();
  const { zone } = useNetwork();
  const { control, register, getValues, reset } = useForm({
    defaultValues: EMPTY,
  });
  const { field: alternatives } = useController({
    control,
    name: 'altTransferLineIds',
  });
  const [image, setImage] = useState<{ file: File; url: string }>();

  function choose(file?: File) {
    if (image) URL.revokeObjectURL(image.url);
    setImage(file && { file, url: URL.createObjectURL(file) });
  }
  const publish = useAction(
    (file: File) => publishBoard(file, getValues()),
    () => {
      choose();
      reset();
    },
  );

  return (
    <div className="card">
      <FileField
        label={t('board.image')}
        hint={t('board.imageHint')}
        accept={IMAGE_TYPES}
        chosen={image?.file}
        onChoose={choose}
      />
      {image && <img src={image.url} alt="" />}
      <LinePicker
        label={t('common.altLines')}
        value={alternatives.value}
        onChange={alternatives.onChange}
      />
      {(['description', 'descriptionEn'] as const).map(name => (
        <Field
          key={name}
          label={t(`board.${name}`)}
          hint={t('board.descriptionHint')}
        >
          <textarea rows={2} {...register(name)} />
        </Field>
      ))}
      <Field label={t('board.expiresAt')} hint={t('common.zone', { zone })}>
        <input type="datetime-local" {...register('expiresAt')} />
      </Field>
      <div className="action-bar">
        <Failure error={publish.error} />
        <span role="status" className="grow">
          {publish.result && !image && (
            <span className="badge success">{t('records.done')}</span>
          )}
        </span>
        <button
          className="filled"
          disabled={!image || publish.busy}
          onClick={() => image && publish.run(image.file)}
        >
          {t('common.publish')}
        </button>
      </div>
    </div>
  );
}
