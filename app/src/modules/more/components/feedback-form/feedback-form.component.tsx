import { FEEDBACK_LENGTH, feedbackLength } from '@ttr/contract';
import { Controller, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { APP_VERSION } from '../../../../config/version';
import {
  Group,
  Pills,
  SectionHeader,
  SwitchRow,
  Text,
  TextField,
} from '../../../../shared/ui';
import { categorySchema, type Writing } from '../../store/feedback.slice';
import { useT } from '../../strings';

export function FeedbackForm({ control }: { control: Control<Writing> }) {
  const t = useT();
  const length = feedbackLength(useWatch({ control, name: 'text' }));
  const categories = categorySchema.options.map(value => ({
    value,
    label: t(`category.${value}`),
  }));

  return (
    <>
      <View>
        <SectionHeader title={t('category')} />
        <Controller
          control={control}
          name="category"
          render={({ field }) => (
            <Pills
              wrap
              label={t('category')}
              options={categories}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </View>
      <TextField
        multiline
        control={control}
        name="text"
        label={t('message')}
        placeholder={t('placeholder')}
        hint={t('length', { length, max: FEEDBACK_LENGTH.max })}
      />
      <Group>
        <Controller
          control={control}
          name="attachVersion"
          render={({ field }) => (
            <SwitchRow
              title={t('attachVersion')}
              subtitle={APP_VERSION}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Group>
      <Text variant="caption" colour="muted">
        {t('anonymous')}
      </Text>
    </>
  );
}
