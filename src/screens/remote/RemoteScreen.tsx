import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Screen, useBreakpoint } from '../../ui';
import { useDrawing } from '../drawing/useDrawing';
import { SendersSection } from './SendersSection';
import { ServerSection } from './ServerSection';
import { SharingSection } from './SharingSection';
import { SnippetsSection } from './SnippetsSection';
import { TooSlowNotice, TrafficSection, WireSection } from './TrafficSection';

export function RemoteScreen(): ReactElement {
  const drawing = useDrawing();
  const wide = useBreakpoint() === 'wide' && !drawing.isSplit;
  return (
    <Screen title="Remote" wide={wide} {...drawing} notices={<TooSlowNotice />}>
      <View style={wide && styles.columns}>
        <View style={wide && styles.column}>
          <ServerSection />
          <SharingSection />
          <TrafficSection />
        </View>
        <View style={wide && styles.column}>
          <SendersSection />
          <SnippetsSection />
          <WireSection />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  columns: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: theme.space.xl,
    paddingHorizontal: theme.space.xl,
  },
  column: { flex: 1, maxWidth: 560 },
}));
