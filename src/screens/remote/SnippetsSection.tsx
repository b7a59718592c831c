import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { steerableChannels, type Wiring } from '../../model/joints/wiring';
import { formatMove } from '../../model/commands/formatCommand';
import { SLIDER_TIME_RANGE_MS } from '../../model/poses/pose';
import { cappedTimeMs } from '../../model/joints/travel';
import { messageOf } from '../../support/result';
import {
  Choice,
  Column,
  Fold,
  IconButton,
  Row,
  Section,
  showError,
  showToast,
  Text,
} from '../../ui';
import { useTopic, useWiring } from '../useApi';
import { useScreenPorts } from '../useScreenPorts';
import { snippetsFor, type Example, type Snippet } from './snippets';

const FROM_ANYWHERE = (): undefined => undefined;

/** The move is a slow one to a channel's home, which is within its limits whatever they are. */
function examplesFor(wiring: Wiring): Example[] {
  const moves = steerableChannels(wiring)
    .slice(0, 1)
    .map(({ joint: { channel, homeUs } }) => {
      const move = { targets: [{ channel, pulseUs: homeUs }], timeMs: SLIDER_TIME_RANGE_MS.max };
      return {
        label: 'Move',
        request: formatMove(move, wiring.profile.unit.range),
        note: `Moves channel ${channel} to its home.`,
        lastsMs: Math.max(move.timeMs, cappedTimeMs(wiring, move.targets, FROM_ANYWHERE)),
      };
    });
  return [
    ...moves,
    { label: 'PING', request: 'PING', note: 'Moves nothing, and is answered PONG.' },
    { label: 'STATUS', request: 'STATUS', note: 'Prints the device, pose, lag and counters.' },
    { label: '#STOP', request: '#STOP', note: 'Stops all motion.' },
  ];
}

export function SnippetsSection(): ReactElement | null {
  const { address } = useTopic('remote.server');
  const { port } = useTopic('remote.config');
  const examples = examplesFor(useWiring());
  const [chosen, setChosen] = useState<string | null>(null);
  const example = examples.find(({ label }) => label === chosen) ?? examples[0];
  if (!address || !example) return null;
  return (
    <Section flush>
      <Fold title="From a computer" note="Lines to copy, for nc and Python.">
        <Choice
          hideLabel
          label="Example"
          note={example.note}
          options={examples.map(({ label }) => ({ label, value: label }))}
          value={example.label}
          onChange={setChosen}
        />
        {snippetsFor(example, { host: address.host, port }).map((snippet) => (
          <SnippetBox key={snippet.tool} {...snippet} />
        ))}
      </Fold>
    </Section>
  );
}

function SnippetBox({ tool, text }: Snippet): ReactElement {
  const { clipboard } = useScreenPorts();
  const copy = (): void =>
    void clipboard.copy(text).then(
      () => showToast(`Copied the ${tool} line`),
      (error) => showError(`Not copied: ${messageOf(error)}`),
    );
  return (
    <Row gap="none" align="flex-start" style={styles.box}>
      <Column fill gap="xs" style={styles.words}>
        <Text variant="note">{tool}</Text>
        <Text variant="note" color="ink" mono selectable>
          {text}
        </Text>
      </Column>
      <IconButton icon={Copy} color="trace" label={`Copy ${tool} line`} onPress={copy} />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  box: { borderRadius: theme.radius, backgroundColor: theme.colors.ground },
  words: { paddingVertical: theme.space.sm, paddingLeft: theme.space.md },
}));
