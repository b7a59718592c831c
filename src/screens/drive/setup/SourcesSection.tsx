import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { controlName, isAxis, type Control, type Source } from '../../../model/drive/controls';
import { sourcesOf } from '../../../model/drive/sources';
import { Button, Dialog, IconButton, ListRow, report, Row, Section, Text } from '../../../ui';
import { useApi, useTopic } from '../../useApi';
import { useKeys } from '../controllers';
import { waysOf } from '../jobs';

const ANY_KEY = (): boolean => true;

export function SourcesSection({ control }: { control: Control }): ReactElement {
  const { id } = control;
  const { drive } = useApi();
  const [asked, setAsked] = useState<Source['sign'] | null>(null);
  const isAwaited = useTopic('drive.binding', (binding) => binding?.id === id);
  const sources = sourcesOf(control);
  const wayOf = (sign: number): string =>
    isAxis(id) ? waysOf(id)[sign > 0 ? 'high' : 'low'].toLowerCase() : '';

  const unbind = (name: string) =>
    drive.change(id, { sources: sources.filter((one) => one.name !== name) }).then(report);
  const bindButton = (sign: Source['sign']): ReactElement => (
    <Button
      grow
      label={`Bind ${wayOf(sign)}`.trim()}
      onPress={() => drive.bindNext({ id, sign }).then(() => setAsked(sign))}
    />
  );
  const noteOf = ({ name, sign }: Source): string | undefined => {
    if (/stick|axis|^\//.test(name)) return sign < 0 ? 'Reversed' : undefined;
    return isAxis(id) ? `Pushes ${wayOf(sign)}` : undefined;
  };

  return (
    <Section flush title="Gamepad, keyboard and OSC">
      {sources.map((source) => (
        <ListRow
          key={source.name}
          title={source.name}
          note={noteOf(source)}
          trailing={
            <IconButton
              icon={X}
              color="muted"
              label={`Unbind ${source.name}`}
              onPress={() => unbind(source.name)}
            />
          }
        />
      ))}
      <Row padded>
        {isAxis(id) && bindButton(-1)}
        {bindButton(1)}
      </Row>
      {isAwaited && asked && <Waiting title={`Bind ${controlName(id)}`} way={wayOf(asked)} />}
    </Section>
  );
}

function Waiting({ title, way }: { title: string; way: string }): ReactElement {
  const { drive } = useApi();
  const cancel = (): void => void drive.bindNext(null);
  useKeys(ANY_KEY);
  useEffect(() => () => void drive.bindNext(null), [drive]);
  return (
    <Dialog title={title} onClose={cancel}>
      <Text>
        {way
          ? `Push a stick ${way}, or press the button or key for ${way}.`
          : 'Press a gamepad button or a key.'}
      </Text>
      <Text variant="note">
        Letters, digits and arrows can be bound, and so can a control in an OSC app. It moves
        nothing until it has been let go.
      </Text>
    </Dialog>
  );
}
