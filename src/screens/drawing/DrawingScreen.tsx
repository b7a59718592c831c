import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Scroller, useKeyboardOpen } from '../../ui';
import { useSideBySide } from '../control/useSideBySide';
import { StackScreen } from '../navigation/StackScreen';
import { Pane } from '../sequences/editor/Pane';
import { Backdrop } from './Backdrop';

/** What the bars, the tools and a few rows need. */
const RESERVED_DP = 340;

interface DrawingScreenProps {
  title: string;
  drawing: ReactNode;
  tools: ReactNode;
  notices?: ReactNode;
  children: ReactNode;
}

/** A screen whose drawing stays in view, above its content or beside it. */
export function DrawingScreen({
  title,
  drawing,
  children,
  ...pane
}: DrawingScreenProps): ReactElement {
  const sideBySide = useSideBySide();
  const heightDp = (useWindowDimensions().height - RESERVED_DP) / 2;
  const keyboardOpen = useKeyboardOpen();
  return (
    <StackScreen wide scroll={false} showsNotices={false} title={title}>
      <View style={[styles.fill, sideBySide && styles.beside]}>
        {sideBySide && <Backdrop>{drawing}</Backdrop>}
        {!sideBySide && !keyboardOpen && heightDp > 0 && (
          <Backdrop heightDp={heightDp}>{drawing}</Backdrop>
        )}
        <Pane {...pane}>
          <Scroller>{children}</Scroller>
        </Pane>
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, beside: { flexDirection: 'row' } });
