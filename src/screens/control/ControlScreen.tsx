import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Column, Row, Screen, Tool, useBreakpoint, useKeyboardOpen, useSideBySide } from '../../ui';
import { useDrawing, DrawingToggle } from '../drawing/useDrawing';
import { useTemplateScreens } from '../templates/useTemplateScreens';
import { ChannelList } from './ChannelList';
import { MoveControls } from './MoveControls';
import { ControlNotice } from './ControlNotice';
import { SaveAsGroup } from './SaveAsGroup';

/** What a row with its fine controls needs, beside the column of tools. */
const ROOMY_AND_SPLIT_DP = 1040;
const LINKS = <TemplateLinks />;

export function ControlScreen(): ReactElement {
  const keyboardOpen = useKeyboardOpen();
  const isSplit = useSideBySide();
  const { width } = useWindowDimensions();
  const roomy = useBreakpoint() !== 'phone' && (!isSplit || width >= ROOMY_AND_SPLIT_DP);
  return (
    <Screen
      wide
      title="Control"
      notices={<ControlNotice />}
      {...useDrawing(LINKS)}
      isSplit={isSplit}
      footer={(isSplit || !keyboardOpen) && <MoveControls />}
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

function TemplateLinks(): ReactElement[] {
  return useTemplateScreens().map((link) => (
    <Row key={link.label}>
      <Tool {...link} color="silkMuted" />
    </Row>
  ));
}

const styles = StyleSheet.create((theme) => ({
  save: {
    paddingLeft: theme.space.md,
    paddingRight: theme.space.xs,
    paddingVertical: theme.space.xs,
    borderBottomWidth: 1,
    borderColor: theme.colors.rule,
  },
}));
