import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { Banner, InSlices, Screen, Segments } from '../../ui';
import { useDrawing, DrawingToggle } from '../drawing/useDrawing';
import type { TabParams } from '../navigation/routes';
import { useConnected } from '../useApi';
import { SHELVES, type ShelfName } from '../shelves/shelves';

const OPTIONS = (Object.keys(SHELVES) as ShelfName[]).map((name) => ({ value: name, label: name }));

const OFFLINE = (
  <Banner tone="warning" message="Connect a device to run anything. You can still edit." />
);

export function GroupsScreen(props: BottomTabScreenProps<TabParams, 'Groups'>): ReactElement {
  // A tap on the tab names no shelf, and returns to the last one.
  const [lastShelf, setLastShelf] = useState<ShelfName>('Groups');
  const shelf = props.route.params?.shelf ?? lastShelf;
  if (shelf !== lastShelf) setLastShelf(shelf);
  const header = (
    <Segments
      role="radio"
      label="Show"
      options={OPTIONS}
      value={shelf}
      trailing={<DrawingToggle />}
      onChange={(next) => props.navigation.setParams({ shelf: next })}
    />
  );
  return (
    <Screen title="Groups" {...useDrawing()} header={header} notices={!useConnected() && OFFLINE}>
      <InSlices key={shelf}>{SHELVES[shelf]}</InSlices>
    </Screen>
  );
}
