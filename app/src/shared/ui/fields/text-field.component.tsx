import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme';
import { Icon } from '../basics/icon.component';
import { Text, zoomed } from '../basics/text.component';
import { useStyles } from './fields.style';

export function FieldError({ message }: { message: string | undefined }) {
  const styles = useStyles();
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" size={18} colour="danger" />
      <Text variant="secondary" colour="danger" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

interface Props<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...input
}: Props<Values>) {
  const styles = useStyles();
  const { colours } = useTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <View style={styles.field}>
      <Text bold variant="secondary" colour="muted">
        {label}
      </Text>
      <TextInput
        {...input}
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        placeholderTextColor={colours.muted}
        style={zoomed([
          styles.box,
          styles.input,
          input.multiline && styles.multiline,
          error && styles.invalid,
        ])}
      />
      <FieldError message={error?.message} />
      {hint !== undefined && (
        <Text variant="caption" colour="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
