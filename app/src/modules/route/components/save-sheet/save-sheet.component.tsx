import { useForm } from 'react-hook-form';
import { Button, Sheet, TextField } from '../../../../shared/ui';
import { useT } from '../../strings';

const MAX_LABEL_LENGTH = 40;

interface Props {
  tripName: string;
  label: string | undefined;
  onSave: (label: string | undefined) => void;
  onClose: () => void;
}

export function SaveSheet({ tripName, label = '', onSave, onClose }: Props) {
  const t = useT();
  const { control, handleSubmit } = useForm({ defaultValues: { label } });
  const submit = () =>
    void handleSubmit(values => {
      onSave(values.label.trim() || undefined);
      onClose();
    })();

  return (
    <Sheet open title={t('saveRoute')} subtitle={tripName} onClose={onClose}>
      <TextField
        control={control}
        name="label"
        label={t('label')}
        placeholder={t('labelExample')}
        maxLength={MAX_LABEL_LENGTH}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <Button label={t('save')} onPress={submit} />
    </Sheet>
  );
}
