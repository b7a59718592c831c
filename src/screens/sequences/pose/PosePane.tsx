import { type ReactElement, type ReactNode } from 'react';
import { Column, Scroller } from '../../../ui';
import { PosingSliders } from '../../control/posing';
import { useTopic } from '../../useApi';
import { Pane } from '../editor/Pane';
import type { EditorProps } from '../editor/editorProps';
import { CaptureBar } from './CaptureBar';
import { RecordingBar } from './RecordingBar';

const NOTE =
  'A step takes the channels that are switched on or, with none on, all that have been moved. Its time is the move time, until you edit it.';

const DRAWING = { height: '34%' } as const;

export function PosePane(props: EditorProps & { drawing: ReactNode }): ReactElement {
  const { drawing, sequence } = props;
  const recording = useTopic('sequences.take', (take) => take?.sequenceId === sequence.id);
  return (
    <Pane tools={recording ? <RecordingBar {...props} /> : <CaptureBar {...props} />}>
      {drawing && <Column style={DRAWING}>{drawing}</Column>}
      <Scroller>
        <PosingSliders note={NOTE} />
      </Scroller>
    </Pane>
  );
}
