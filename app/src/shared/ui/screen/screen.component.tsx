import type { Instant } from '@ttr/contract';
import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { ScrollView, View } from 'react-native';
import { useOnline } from '../../../core/backend';
import { Header, type HeaderProps } from './header.component';
import { useListProps } from './list-props.hook';
import { OfflineBanner } from './offline-banner.component';
import { useStyles } from './screen.style';

interface Props extends HeaderProps, PropsWithChildren {
  /** Stays under the header. */
  pinned?: ReactNode;
  /** The buttons of the fixed action bar. */
  footer?: ReactNode;
  /** Lies over the screen, such as a sheet that is not modal. */
  overlay?: ReactNode;
  /** When the data on show was fetched, for the offline banner. */
  savedAt?: Instant;
  onRefresh?: () => unknown;
  /** False for a screen that brings its own list. */
  scroll?: boolean;
}

function ScrollingBody({
  onRefresh,
  children,
}: Pick<Props, 'onRefresh' | 'children'>) {
  const styles = useStyles();
  return (
    <ScrollView {...useListProps(onRefresh)}>
      <View style={styles.spaced}>{children}</View>
    </ScrollView>
  );
}

/** The buttons share the width, and wrap when their text is large. */
function ActionBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  const grouped =
    isValidElement<PropsWithChildren>(children) && children.type === Fragment;
  return (
    <View style={styles.footer}>
      {Children.map(
        grouped ? children.props.children : children,
        button => button && <View style={styles.footerItem}>{button}</View>,
      )}
    </View>
  );
}

export function Screen({
  pinned,
  footer,
  overlay,
  savedAt,
  onRefresh,
  scroll = true,
  children,
  ...header
}: Props) {
  const styles = useStyles();
  const online = useOnline();
  return (
    <View style={styles.screen}>
      <Header {...header} />
      {!online && <OfflineBanner savedAt={savedAt} />}
      {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
      {scroll ? (
        <ScrollingBody onRefresh={onRefresh}>{children}</ScrollingBody>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <ActionBar>{footer}</ActionBar> : null}
      {overlay}
    </View>
  );
}
