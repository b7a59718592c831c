import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Column, Dock, NoticeArea, useIsOnSide, useKeyboardOpen } from '../../../ui';
import { useDrawing } from '../../drawing/useDrawing';

interface PaneProps {
  tools: ReactNode;
  notices?: ReactNode;
  leastColumnDp?: number;
  children: ReactNode;
}

/** Half of the editor, with its tools where no toast covers them. */
export function Pane({ notices, children, ...dock }: PaneProps): ReactElement {
  const isSplit = useIsOnSide();
  const isAway = useKeyboardOpen() && !isSplit;
  const { drawing } = useDrawing();
  return (
    <Dock
      {...dock}
      isSplit={isSplit}
      // Even with no drawing the tools stay at the foot, so that Play does not shift as they change.
      drawing={isSplit && <Column fill>{drawing}</Column>}
      toolsStyle={[styles.tools, isAway && styles.away]}
    >
      <NoticeArea notices={notices}>{children}</NoticeArea>
    </Dock>
  );
}

const styles = StyleSheet.create(({ space }) => ({
  tools: { gap: space.xs, padding: space.sm, paddingTop: space.xs },
  away: { display: 'none' },
}));
