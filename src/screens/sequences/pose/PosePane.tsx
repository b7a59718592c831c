import type { ReactElement } from 'react';
import { Scroller } from '../../../ui';
import { FoldingStrip } from '../../control/FoldingStrip';
import { PosingSliders } from '../../control/posing';
import { useTopic } from '../../useApi';
import { Pane } from '../editor/Pane';
import type { EditorProps } from '../editor/editorProps';
import { CaptureBar } from './CaptureBar';
import { RecordingBar } from './RecordingBar';

const NOTE =
  'A step takes the channels that are switched on or, with none on, all that have been moved. Its time is the move time, until you edit it.';

export function PosePane(props: EditorProps & { showsBoard: boolean }): ReactElement {
  const { showsBoard, sequence } = props;
  const recording = useTopic('sequences.take', (take) => take?.sequenceId === sequence.id);
  return (
    <Pane tools={recording ? <RecordingBar {...props} /> : <CaptureBar {...props} />}>
      {showsBoard && <FoldingStrip />}
      <Scroller>
        <PosingSliders note={NOTE} />
      </Scroller>
    </Pane>
  );
}
