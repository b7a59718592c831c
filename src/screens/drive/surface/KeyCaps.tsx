import { memo } from 'react';
import type { ControlId } from '../../../model/drive/controls';
import { sourcesOf } from '../../../model/drive/sources';
import { Row, Tag, useHasKeys } from '../../../ui';
import { useTopic } from '../../useApi';

const ARROWS: Record<string, string> = { Left: '←', Right: '→', Up: '↑', Down: '↓' };
const CENTRED = { alignSelf: 'center' } as const;

/** On a computer, the keys that work a control: left before right, and up before down. */
export const KeyCaps = memo(function KeyCaps({ id }: { id: ControlId }) {
  const control = useTopic('drive.controls')[id];
  if (!useHasKeys()) return null;
  const keys = sourcesOf(control).filter(({ name }) => name.startsWith('Key '));
  const caps = (id.endsWith('x') ? [-1, 1] : [1, -1]).flatMap(
    (way) => keys.find(({ sign }) => sign === way)?.name.replace('Key ', '') ?? [],
  );
  return (
    <Row aria-hidden gap="xs" style={CENTRED}>
      {caps.map((cap) => (
        <Tag key={cap} label={ARROWS[cap] ?? cap} />
      ))}
    </Row>
  );
});
