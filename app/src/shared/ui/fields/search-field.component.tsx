import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useCommonT } from '../../i18n';
import { useTheme } from '../../theme';
import { IconButton } from '../basics/button.component';
import { Icon } from '../basics/icon.component';
import { zoomed } from '../basics/text.component';
import { useStyles } from './fields.style';

interface Props {
  value: string;
  onChange: (text: string) => void;
  /** Also the placeholder. */
  label: string;
  autoFocus?: boolean;
  onSubmit?: () => void;
}

export function SearchField({
  value,
  onChange,
  label,
  autoFocus,
  onSubmit,
}: Props) {
  const styles = useStyles();
  const { colours } = useTheme();
  const t = useCommonT();
  const [focused, setFocused] = useState(false);

  return (
    <View style={[styles.box, styles.search, focused && styles.focused]}>
      <Icon name="search" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.muted}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        // Turning autocorrection off would also hide iOS's kanji candidates.
        spellCheck={false}
        enterKeyHint="search"
        style={zoomed([styles.input, styles.searchInput])}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          colour="muted"
          label={t('clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
