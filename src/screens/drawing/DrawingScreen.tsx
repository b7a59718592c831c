import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardOpen, useSideBySide } from '../../ui';
import { StackScreen } from '../navigation/StackScreen';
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
  tools,
  notices,
  children,
}: DrawingScreenProps): ReactElement {
  const sideBySide = useSideBySide();
  const heightDp = (useWindowDimensions().height - RESERVED_DP) / 2;
  const keyboardOpen = useKeyboardOpen();
  return (
    <StackScreen
      {...{ title, notices }}
      isSplit={sideBySide}
      footer={(sideBySide || !keyboardOpen) && tools}
      drawing={
        sideBySide ? (
          <Backdrop>{drawing}</Backdrop>
        ) : (
          !keyboardOpen && heightDp > 0 && <Backdrop heightDp={heightDp}>{drawing}</Backdrop>
        )
      }
    >
      {children}
    </StackScreen>
  );
}
