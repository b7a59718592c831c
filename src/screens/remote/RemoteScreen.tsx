import type { ReactElement } from 'react';
import { Screen } from '../../ui';
import { useDrawing } from '../drawing/useDrawing';
import { SendersSection } from './SendersSection';
import { ServerSection } from './ServerSection';
import { SharingSection } from './SharingSection';
import { SnippetsSection } from './SnippetsSection';
import { TooSlowNotice, TrafficSection, WireSection } from './TrafficSection';

export function RemoteScreen(): ReactElement {
  return (
    <Screen title="Remote" {...useDrawing()} notices={<TooSlowNotice />}>
      <ServerSection />
      <SharingSection />
      <TrafficSection />
      <SendersSection />
      <SnippetsSection />
      <WireSection />
    </Screen>
  );
}
