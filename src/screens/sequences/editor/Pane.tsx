import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Column, NoticeArea, useKeyboardOpen } from '../../../ui';

interface PaneProps {
  tools: ReactNode;
  notices?: ReactNode;
  children: ReactNode;
}

/** Half of the editor. Its tools stay at its foot, where no toast covers them. */
export function Pane({ tools, notices, children }: PaneProps): ReactElement {
  const keyboardOpen = useKeyboardOpen();
  return (
    <Column fill gap="none">
      <NoticeArea notices={notices}>{children}</NoticeArea>
      {tools && (
        <Column gap="xs" style={[styles.tools, keyboardOpen && styles.away]}>
          {tools}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  tools: {
    padding: theme.space.sm,
    paddingTop: theme.space.xs,
    borderTopWidth: 1,
    borderColor: theme.colors.rule,
    backgroundColor: theme.colors.surface,
  },
  away: { display: 'none' },
}));
