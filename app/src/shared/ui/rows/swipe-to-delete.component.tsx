import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useCommonT } from '../../i18n';
import { IconButton } from '../basics/button.component';
import { Text } from '../basics/text.component';
import { useStyles } from './rows.style';

interface Props extends PropsWithChildren {
  /** Completes the delete button's label. */
  name: string;
  onDelete: () => void;
}

/** A swipe to the left deletes the row. So does its button, for those who cannot swipe. */
export function SwipeToDelete({ name, onDelete, children }: Props) {
  const styles = useStyles();
  const t = useCommonT();
  return (
    <Swipeable
      rightThreshold={70}
      overshootRight={false}
      onSwipeableOpen={onDelete}
      renderRightActions={() => (
        <View aria-hidden style={styles.deletion}>
          <Text bold centred variant="secondary" colour="onPrimary">
            {t('delete')}
          </Text>
        </View>
      )}
    >
      <View style={styles.swiped}>
        <View style={styles.words}>{children}</View>
        <IconButton
          icon="trash-outline"
          size={18}
          colour="muted"
          label={t('deleteNamed', { name })}
          onPress={onDelete}
        />
      </View>
    </Swipeable>
  );
}
