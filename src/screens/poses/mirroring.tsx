import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import FlipHorizontal from 'lucide-react-native/icons/flip-horizontal-2';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ListRow } from '../../ui';
import { useTopic } from '../useApi';
import { PairingsDialog } from './PairingsDialog';

export const MIRROR_ICON = FlipHorizontal;

interface Mirroring {
  /** The first time, it asks which joints are left and right. */
  start(): void;
  /** Only asks. */
  review(): void;
  /** Render it anywhere. */
  dialog: ReactNode;
}

export function useMirroring(mirror: () => void): Mirroring {
  const isPaired = useTopic('poses.pairings', (pairings) => pairings.length > 0);
  const [purpose, setPurpose] = useState<'Mirror' | 'Save' | null>(null);
  return {
    start: isPaired ? mirror : () => setPurpose('Mirror'),
    review: () => setPurpose('Save'),
    dialog: purpose && (
      <PairingsDialog
        confirmLabel={purpose}
        onSaved={purpose === 'Mirror' ? mirror : undefined}
        onClose={() => setPurpose(null)}
      />
    ),
  };
}

export const PairingsRow = ({ onPress }: { onPress(): void }): ReactElement => (
  <ListRow
    icon={ArrowLeftRight}
    title="Left and right"
    note="Which joints trade places in a mirror."
    onPress={onPress}
  />
);
