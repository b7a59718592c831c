import type { ReactElement } from 'react';
import type { Question } from '../../api/files';
import { Button, Choice, Section, Text } from '../../ui';
import type { ImportFlow } from './useImport';

/** Asks for what a file does not say, and a wrong guess at would strain a servo. */
export function QuestionSection(props: { question: Question; flow: ImportFlow }): ReactElement {
  const { key, title, text, options, configName } = props.question;
  const { choice, busy, choose, pickConfig } = props.flow;
  return (
    <Section title={title}>
      <Text>{text}</Text>
      {configName ? (
        <Button
          label={`${choice.config ? 'Change' : 'Choose'} ${configName}`}
          disabled={busy}
          onPress={() => void pickConfig()}
        />
      ) : null}
      <Choice
        hideLabel
        label={title}
        layout="list"
        options={options}
        value={choice[key] ?? null}
        disabled={busy}
        onChange={(value) => void choose({ [key]: value, config: null })}
      />
    </Section>
  );
}
