import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/Button';
import { NoticeArea } from '../overlays/NoticeArea';
import { useMaxFontScale } from '../theme/useBreakpoint';
import { useCover } from '../touch/doubleTaps';
import { Dock, type DockProps } from './Dock';
import { Scroller } from './Scroller';
import { Row } from './Stack';
import { useIsShown } from './useIsShown';

export interface ScreenProps extends Pick<DockProps, 'drawing' | 'isSplit'> {
  title: string;
  /** Draws a title bar with a Back button. A tab has neither: the tab bar names it. */
  onBack?(): void;
  /** Buttons at the right end of the title bar. */
  actions?: ReactNode;
  /** Stays above the content. */
  header?: ReactNode;
  /** Banners that come and go. Anywhere else they would shift a control. */
  notices?: ReactNode;
  /** Stays below the content and above the keyboard: the place for the main action. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, as a virtualised list does. */
  scroll?: boolean;
  /** Uses the whole width, instead of a column that suits reading. */
  wide?: boolean;
  /** False when the content has tools at its foot, and its own `NoticeArea` above them. */
  showsNotices?: boolean;
  children: ReactNode;
}

/** The root of every screen. `Frame` keeps it clear of the keyboard and the system's bars. */
export function Screen(props: ScreenProps): ReactElement {
  const { title, onBack, actions, header, footer, scroll = true, wide, children } = props;
  const { drawing, isSplit } = props;
  const maxScale = useMaxFontScale();
  const width = !wide && styles.column;
  const content = scroll ? (
    <Scroller>
      <View style={[styles.scrolled, styles.endSpace, width]}>{children}</View>
    </Scroller>
  ) : (
    <View style={[styles.fill, width]}>{children}</View>
  );
  return (
    <Ground>
      <View style={onBack ? styles.titleBand : styles.unseen}>
        <Row gap="xs" style={[styles.titleBar, !isSplit && width]}>
          {onBack && <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />}
          <Text
            variant="title"
            role="heading"
            aria-level={1}
            {...(!!actions && { maxFontSizeMultiplier: maxScale })}
            numberOfLines={1}
            style={styles.fill}
          >
            {title}
          </Text>
          {onBack && actions}
        </Row>
      </View>
      <Dock {...{ drawing, isSplit }} tools={footer} toolsStyle={[styles.footer, width]}>
        {header ? <View style={width}>{header}</View> : null}
        {props.showsNotices === false ? (
          content
        ) : (
          <NoticeArea notices={props.notices}>{content}</NoticeArea>
        )}
      </Dock>
    </Ground>
  );
}

/** Apart, so that nothing else renders when a tab comes into view. */
const Ground = ({ children }: { children: ReactNode }): ReactElement => (
  <View ref={useCover(useIsShown())} style={styles.screen}>
    {children}
  </View>
);

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.ground },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: theme.column, alignSelf: 'center' },
  scrolled: { flexGrow: 1 },
  // A toast must not cover the last control.
  endSpace: { paddingBottom: theme.target + theme.space.lg },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  titleBand: {
    borderBottomWidth: 1,
    borderColor: theme.colors.rule,
    backgroundColor: theme.colors.surface,
  },
  titleBar: { padding: theme.space.xs },

  footer: {
    gap: theme.space.sm,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
  },
}));
