import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Column, Row, Screen, Scroller, Section, useBreakpoint, useKeyboardOpen } from '../../ui';
import { BoardSection } from '../virtualBoard/BoardSection';
import { ChannelList } from './ChannelList';
import { DrawingToggle, FoldingStrip } from './FoldingStrip';
import { MoveControls } from './MoveControls';
import { ControlNotice } from './ControlNotice';
import { SaveAsGroup } from './SaveAsGroup';
import { useSideBySide } from './useSideBySide';

export function ControlScreen(): ReactElement {
  return useSideBySide() ? <SideBySide /> : <Stacked />;
}

function Stacked(): ReactElement {
  const keyboardOpen = useKeyboardOpen();
  const roomy = useBreakpoint() !== 'phone';
  return (
    <Screen
      wide
      title="Control"
      notices={<ControlNotice />}
      header={<FoldingStrip />}
      footer={!keyboardOpen && <MoveControls />}
    >
      <Row style={styles.save}>
        <Column fill>
          <SaveAsGroup />
        </Column>
        <DrawingToggle />
      </Row>
      <ChannelList roomy={roomy} />
    </Screen>
  );
}

function SideBySide(): ReactElement {
  const roomy = useBreakpoint() === 'wide';
  return (
    <Screen wide scroll={false} title="Control" notices={<ControlNotice />}>
      <View style={styles.columns}>
        <Scroller style={styles.channels}>
          <ChannelList roomy={roomy} />
        </Scroller>
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.side}>
          <Section title="Move">
            <MoveControls />
            <SaveAsGroup />
          </Section>
          <BoardSection />
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  save: {
    paddingLeft: theme.space.md,
    paddingRight: theme.space.xs,
    paddingVertical: theme.space.xs,
    borderBottomWidth: 1,
    borderColor: theme.colors.rule,
  },
  columns: { flex: 1, flexDirection: 'row' },
  channels: { flex: 1 },
  side: { width: 340, maxWidth: '45%', flexGrow: 0, flexShrink: 0 },
}));
