import { useState, type ReactElement } from 'react';
import { Choice, NumberField, Row, TextField } from '../../../ui';
import { useApi, useTopic } from '../../useApi';

const WAITS = [
  { value: 'nothing', label: 'Nothing' },
  { value: 'reply', label: 'A reply' },
  { value: 'prompt', label: 'A prompt' },
] as const;

export function PaceFields(): ReactElement {
  const { setPace } = useApi().terminal;
  const { pace } = useTopic('app.settings');
  const [prompt, setPrompt] = useState(pace.prompt);
  const [promptFault, setPromptFault] = useState<string | null>(null);

  function typePrompt(typed: string): void {
    setPrompt(typed);
    void setPace({ prompt: typed }).then((set) => setPromptFault(set.ok ? null : set.reason));
  }

  return (
    <>
      <Row gap="md" wrap style={TOPS}>
        <NumberField
          label="After a character, ms"
          note="Raw and hex only"
          value={pace.characterDelayMs}
          onCommit={(characterDelayMs) => setPace({ characterDelayMs })}
          style={HALF}
        />
        <NumberField
          label="After a line, ms"
          value={pace.lineDelayMs}
          onCommit={(lineDelayMs) => setPace({ lineDelayMs })}
          style={HALF}
        />
      </Row>
      <Choice
        label="Before the next line, wait for"
        options={WAITS}
        value={pace.waitFor}
        onChange={(waitFor) => void setPace({ waitFor })}
      />
      {/* Always there, so that the sheet does not grow and move the choice from under a finger. */}
      <Row gap="md" wrap style={TOPS}>
        <TextField
          mono
          label="Prompt"
          value={prompt}
          error={promptFault}
          onChangeText={typePrompt}
          style={HALF}
        />
        <NumberField
          label="Give up after, s"
          value={pace.patienceS}
          onCommit={(patienceS) => setPace({ patienceS })}
          style={HALF}
        />
      </Row>
    </>
  );
}

const TOPS = { alignItems: 'flex-start' } as const;
const HALF = { flex: 1, minWidth: 136 };
