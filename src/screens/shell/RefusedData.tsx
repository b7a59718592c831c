import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { EmptyState, Screen, Text } from '../../ui';

const TITLE = 'Your stored data could not be opened';

const FRESH_START = Platform.select({
  android:
    "Clearing the app's storage in the phone's settings starts afresh, but deletes that data.",
  default: 'To work without it for now, start the app with --data and another folder.',
});

export function RefusedData({ reason }: { reason: string }): ReactElement {
  return (
    <Screen title={TITLE}>
      <EmptyState icon={DatabaseZap} title={TITLE} message={reason}>
        <Text variant="note" style={NOTE}>
          Nothing will move without the limits stored there. {FRESH_START}
        </Text>
      </EmptyState>
    </Screen>
  );
}

const NOTE = { flexShrink: 1, maxWidth: 400, textAlign: 'center' } as const;
