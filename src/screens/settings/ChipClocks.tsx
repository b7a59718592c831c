import type { ReactElement } from 'react';
import { addressOfChip, CHIP_CHANNELS, chipOf, USUAL_CLOCK_KHZ } from '../../model/boards/pca9685';
import { Column, Divider, NumberField, Text } from '../../ui';
import { useApi, useWiring } from '../useApi';

/** One for each PCA9685, up to the last that has a channel on Control. */
export function ChipClocks(): ReactElement | null {
  const { app } = useApi();
  const { profile, shown } = useWiring();
  if (!profile.chipClocksKHz) return null;
  const chipCount = Math.max(profile.chipClocksKHz.length, chipOf(shown.at(-1) ?? 0) + 1);
  const clocksKHz = Array.from(
    { length: chipCount },
    (_, chip) => profile.chipClocksKHz?.[chip] ?? USUAL_CLOCK_KHZ,
  );
  return (
    <>
      <Divider />
      <Column padded>
        {clocksKHz.map((clockKHz, chip) => (
          <NumberField
            key={chip}
            label={`Clock of chip 0x${addressOfChip(chip).toString(16)}, in kHz`}
            note={`Channels ${chip * CHIP_CHANNELS}-${(chip + 1) * CHIP_CHANNELS - 1}`}
            value={clockKHz}
            onCommit={(typed) =>
              app.choose({
                chipClocksKHz: clocksKHz.map((old, each) => (each === chip ? typed : old)),
              })
            }
          />
        ))}
        <Text variant="note">
          Real chips run at 23000 to 27000 kHz. If pulses come out 4% short, raise the clock by 4%.
        </Text>
      </Column>
    </>
  );
}
