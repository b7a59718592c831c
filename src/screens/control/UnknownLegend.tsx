import type { ReactElement } from 'react';
import { Column, Text } from '../../ui';

export const UnknownLegend = (): ReactElement => (
  <Column padded>
    <Text variant="note">
      A hollow knob means that the servo's position is unknown, so its first move may be at full
      speed. Home all wakes such servos one at a time.
    </Text>
  </Column>
);
