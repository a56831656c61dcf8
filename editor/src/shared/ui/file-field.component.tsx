import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from './field.component';

interface Props {
  label: string;
  hint: string;
  accept: string;
  chosen?: File;
  onChoose: (file: File) => void;
}

export const IMAGE_TYPES = 'image/png,image/jpeg,image/webp';

/** The browser's own control speaks the browser's language, so it lies unseen over ours. */
function FileInput({ name, ...input }: ComponentProps<'input'>) {
  const { t } = useTranslation();
  return (
    <div className="file">
      <input type="file" {...input} />
      <span aria-hidden>{name ?? t('common.chooseFile')}</span>
    </div>
  );
}

export function FileField({ label, hint, accept, chosen, onChoose }: Props) {
  return (
    <Field label={label} hint={hint}>
      <FileInput
        name={chosen?.name}
        accept={accept}
        onChange={({ target }) => {
          const file = target.files?.item(0);
          if (file) onChoose(file);
          // So that the same file can be chosen again once it is mended.
          target.value = '';
        }}
      />
    </Field>
  );
}
