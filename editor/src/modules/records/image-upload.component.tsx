import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../core/action.hook';
import { uploadImage } from '../../shared/records.repository';
import { Failure } from '../../shared/ui/failure.component';
import { Field } from '../../shared/ui/field.component';
import { FileField, IMAGE_TYPES } from '../../shared/ui/file-field.component';

export function ImageUpload() {
  const { t } = useTranslation();
  const [uploaded, setUploaded] = useState<
    { name: string; imageUrl: string }[]
  >([]);
  const upload = useAction(
    async (file: File) => ({ name: file.name, ...(await uploadImage(file)) }),
    image => setUploaded([...uploaded, image]),
  );
  return (
    <>
      <FileField
        label={t('records.image')}
        hint={t('records.imageHint')}
        accept={IMAGE_TYPES}
        onChoose={upload.run}
      />
      <Failure error={upload.error} />
      {uploaded.map(({ name, imageUrl }, i) => (
        <Field key={i} label={t('records.address', { name })}>
          <input
            readOnly
            value={imageUrl}
            onFocus={event => event.target.select()}
          />
        </Field>
      ))}
    </>
  );
}
