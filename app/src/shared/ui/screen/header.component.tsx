import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCommonT } from '../../i18n';
import { goBack, isTabRoot } from '../../navigation';
import { IconButton } from '../basics/button.component';
import { Text } from '../basics/text.component';
import { useStyles } from './screen.style';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** The header never scrolls away, so it must leave room for the content. */
const MAX_SCALE = 1.35;

export function Header({ title, subtitle, actions }: HeaderProps) {
  const styles = useStyles();
  const t = useCommonT();
  const root = isTabRoot(useRoute().name);
  return (
    <View style={styles.header}>
      {!root && (
        <IconButton icon="chevron-back" label={t('back')} onPress={goBack} />
      )}
      <View style={root ? styles.rootTitles : styles.titles}>
        <Text
          role="heading"
          variant={root ? 'title' : 'headline'}
          maxFontSizeMultiplier={MAX_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            colour="muted"
            maxFontSizeMultiplier={MAX_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
