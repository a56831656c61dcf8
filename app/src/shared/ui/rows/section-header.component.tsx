import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCommonT } from '../../i18n';
import { Button } from '../basics/button.component';
import { Text } from '../basics/text.component';
import { Sheet } from '../sheet/sheet.component';
import { useStyles } from './rows.style';

function ClearAll({ name, onClear }: { name: string; onClear: () => void }) {
  const styles = useStyles();
  const t = useCommonT();
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);

  return (
    <View style={styles.headerAction}>
      <Button
        variant="plain"
        label={t('clearAll')}
        onPress={() => setAsking(true)}
      />
      <Sheet
        open={asking}
        onClose={close}
        title={t('clearAllTitle', { name })}
        subtitle={t('clearAllWarning')}
      >
        <Button
          danger
          label={t('clearAll')}
          onPress={() => {
            close();
            onClear();
          }}
        />
        <Button variant="outlined" label={t('cancel')} onPress={close} />
      </Sheet>
    </View>
  );
}

interface Props {
  title: string;
  /** Called once the rider has confirmed. */
  onClearAll?: () => void;
  trailing?: ReactNode;
}

export function SectionHeader({ title, onClearAll, trailing }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text
        bold
        role="heading"
        aria-level={2}
        variant="secondary"
        colour="muted"
        style={styles.headerTitle}
      >
        {title}
      </Text>
      {trailing}
      {onClearAll && <ClearAll name={title} onClear={onClearAll} />}
    </View>
  );
}
