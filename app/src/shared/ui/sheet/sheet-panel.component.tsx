import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useContext } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonT } from '../../i18n';
import { useTheme } from '../../theme';
import { IconButton } from '../basics/button.component';
import { Text } from '../basics/text.component';
import { useStyles } from './sheet.style';
import type { SheetProps } from './sheet.types';

const TALL = ['94%'];
const MOTION = { duration: 200 };

/** The share of the window that a sheet may cover while the screen behind is still in use. */
const BESIDE_SCREEN = 0.4;

// The library takes its handle as a component, so the title reaches it by context.
const Heading = createContext<SheetProps | undefined>(undefined);

function Handle() {
  const styles = useStyles();
  const t = useCommonT();
  const sheet = useContext(Heading);
  if (!sheet) return null;
  return (
    <View>
      <View style={styles.grabber} />
      <View style={styles.header}>
        <View style={styles.fill}>
          <Text
            role="heading"
            aria-level={2}
            variant="heading"
            maxFontSizeMultiplier={1.4}
          >
            {sheet.title}
          </Text>
          {sheet.subtitle ? (
            <Text variant="caption" colour="muted" maxFontSizeMultiplier={1.4}>
              {sheet.subtitle}
            </Text>
          ) : null}
        </View>
        {sheet.trailing}
        <IconButton
          icon="close"
          colour="muted"
          label={t('close')}
          onPress={sheet.onClose}
        />
      </View>
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

export function SheetPanel(sheet: SheetProps) {
  const { onClose, tall = false, scroll = true, modal = true } = sheet;
  const styles = useStyles();
  const { space } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const paddingBottom = space.lg + (modal ? insets.bottom : 0);

  return (
    <Heading value={sheet}>
      <BottomSheet
        enablePanDownToClose
        onClose={onClose}
        snapPoints={tall ? TALL : undefined}
        enableDynamicSizing={!tall}
        maxDynamicContentSize={modal ? undefined : height * BESIDE_SCREEN}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        // A browser would scroll the clipping frame to whatever takes the focus as it slides in.
        detached={modal}
        topInset={modal ? insets.top : 0}
        animationConfigs={MOTION}
        handleComponent={Handle}
        backgroundComponent={Background}
        // Otherwise a screen reader meets one "slider" in place of the content.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        {scroll ? (
          <BottomSheetScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
          >
            <View style={[styles.content, { paddingBottom }]}>
              {sheet.children}
            </View>
          </BottomSheetScrollView>
        ) : (
          <View style={styles.fill}>{sheet.children}</View>
        )}
      </BottomSheet>
    </Heading>
  );
}
