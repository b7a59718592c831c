import type { ReactElement } from 'react';
import type { ImportPreview } from '../../api/files';
import { Button, Checkbox, Choice, Column, Divided, Row, Section, Text } from '../../ui';
import { useOpenRobot } from '../robots/useRobots';
import { countOf, formatChannels, formatTime } from '../wording';
import { useExport } from './useExport';
import type { ImportFlow } from './useImport';

/** A file may hold a thousand of either. */
const MAX_ROWS = 50;

export function PreviewSections({ preview, busy, choose }: ImportFlow): ReactElement | null {
  const exportFile = useExport();
  const openName = useOpenRobot('name');
  if (!preview) return null;
  const { sequences, setupChanges, deviceChanges, notices, newRobotName, withSetup, withDevice } =
    preview;
  const unlisted = sequences.length - MAX_ROWS;
  return (
    <>
      {newRobotName !== null && (
        <Section title="Import as">
          <Choice
            hideLabel
            layout="list"
            label="Import as"
            disabled={busy}
            value={preview.asNewRobot}
            options={[
              {
                value: true,
                label: 'A new robot',
                note: `Named ${newRobotName}. Your other robots stay as they are.`,
              },
              { value: false, label: `Part of ${openName}` },
            ]}
            onChange={(asNewRobot) => void choose({ asNewRobot })}
          />
        </Section>
      )}
      {sequences.length > 0 && (
        <Section
          flush
          title={`Adds ${countOf(sequences.length, 'sequence')}`}
          note={unlisted > 0 ? `And ${unlisted} more.` : undefined}
        >
          <Divided>
            {sequences.slice(0, MAX_ROWS).map((sequence) => (
              <SequenceRow key={sequence.name} {...sequence} />
            ))}
          </Divided>
        </Section>
      )}
      {notices.length > 0 && (
        <Section title="Notes">
          <Sentences sentences={notices} />
        </Section>
      )}
      {setupChanges.length > 0 && (
        <Section title="Set-up">
          <Checkbox
            label="Take the set-up from this file"
            value={withSetup}
            disabled={busy}
            onChange={(withSetup) => void choose({ withSetup })}
          />
          <Text color="muted">
            {withSetup
              ? 'This changes:'
              : 'Your set-up stays as it is. Taking this one would change:'}
          </Text>
          <Changes changes={setupChanges} />
          {withSetup && (
            <Button label="Back up my rig first" onPress={() => exportFile({ format: 'rig' })} />
          )}
        </Section>
      )}
      {deviceChanges.length > 0 && (
        <Section title="This device">
          <Checkbox
            label="Take the device settings from this file"
            note={withDevice ? undefined : 'Yours stay as they are.'}
            value={withDevice}
            disabled={busy}
            onChange={(withDevice) => void choose({ withDevice })}
          />
          <Changes changes={deviceChanges} />
        </Section>
      )}
    </>
  );
}

const Changes = ({ changes }: { changes: ImportPreview['setupChanges'] }): ReactElement[] =>
  changes.map(({ subject, details, isLooser }) => (
    <Column key={subject} gap="xs">
      <Text variant="strong">{subject}</Text>
      <Text variant="note">{details.join('\n')}</Text>
      {isLooser && (
        <Text variant="note" color="warning">
          This guards the servo less than your own set-up does.
        </Text>
      )}
    </Column>
  ));

function SequenceRow(sequence: ImportPreview['sequences'][number]): ReactElement {
  const { name, stepCount, keyCount, durationMs, channels, fault } = sequence;
  return (
    <Column padded gap="xs">
      <Text variant="strong">{name}</Text>
      <Text variant="note" mono>
        {keyCount > stepCount ? countOf(keyCount, 'key') : countOf(stepCount, 'step')} ·{' '}
        {formatTime(durationMs)} · {formatChannels(channels)}
      </Text>
      {fault ? (
        <Text variant="note" color="warning">
          Will not play until the board profile, the limits or the step is changed ({fault}).
        </Text>
      ) : null}
    </Column>
  );
}

function Sentences({ sentences }: { sentences: string[] }): ReactElement {
  const unlisted = sentences.length - MAX_ROWS;
  const shown =
    unlisted > 0 ? [...sentences.slice(0, MAX_ROWS), `And ${unlisted} more.`] : sentences;
  return (
    <Column role="list" gap="sm">
      {shown.map((sentence, index) => (
        <Row key={index} role="listitem" align="flex-start">
          <Text aria-hidden color="muted">
            •
          </Text>
          <Column fill>
            <Text>{sentence}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
