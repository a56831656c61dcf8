import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useIsFocused } from '../../../core/device';
import { SheetPanel } from './sheet-panel.component';
import { useStyles } from './sheet.style';
import type { SheetProps } from './sheet.types';

/** The system's modal holds the focus, and closes on Android's back button and on Escape. */
function ModalSheet(sheet: SheetProps) {
  const styles = useStyles();
  if (!useIsFocused()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={sheet.title}
      onRequestClose={sheet.onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <GestureHandlerRootView style={styles.fill}>
          <View
            style={styles.scrim}
            onStartShouldSetResponder={() => true}
            onResponderRelease={sheet.onClose}
          />
          <SheetPanel {...sheet} />
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

export function Sheet(sheet: SheetProps) {
  if (!sheet.open) return null;
  const Frame = sheet.modal === false ? SheetPanel : ModalSheet;
  return <Frame {...sheet} />;
}
