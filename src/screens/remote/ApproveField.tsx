import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Button, Field, Row, TextField } from '../../ui';
import { useApi, useUndoable } from '../useApi';

const LABEL = 'Address to approve';

export function ApproveField(): ReactElement {
  const { remote } = useApi();
  const showDone = useUndoable();
  const [typed, setTyped] = useState('');
  const [fault, setFault] = useState<string | null>(null);
  const address = typed.trim();

  async function approve(): Promise<void> {
    if (address === '') return;
    const done = await remote.approve(address);
    if (!done.ok) return setFault(done.reason);
    showDone(done, `Approved ${address}`);
    edit('');
  }

  function edit(text: string): void {
    setTyped(text);
    setFault(null);
  }

  return (
    <Field label={LABEL} error={fault}>
      <Row>
        <TextField
          mono
          hideLabel
          label={LABEL}
          placeholder="such as 192.168.1.20"
          keyboardType="url"
          returnKeyType="done"
          value={typed}
          onChangeText={edit}
          onSubmitEditing={approve}
          style={styles.field}
        />
        <Button
          label="Add"
          aria-label="Add this address"
          disabled={address === ''}
          onPress={approve}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
