import { useState } from 'react';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { IconButton } from '../../../../shared/ui';
import { USUAL_OPTIONS } from '../../rules/search';
import { selectOptions } from '../../store/search-options.slice';
import { useT } from '../../strings';
import { OptionsSheet } from './options-sheet.component';
import { useStyles } from './options-sheet.style';

/** Options last from one search to the next, so a dot recalls that some are set. */
export function OptionsButton() {
  const t = useT();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const isUsual = shallowEqual(useSelector(selectOptions), USUAL_OPTIONS);
  return (
    <View>
      <IconButton
        icon="options-outline"
        label={t(isUsual ? 'options' : 'optionsChanged')}
        onPress={() => setOpen(true)}
      />
      {!isUsual && <View style={styles.dot} />}
      {open && <OptionsSheet onClose={() => setOpen(false)} />}
    </View>
  );
}
