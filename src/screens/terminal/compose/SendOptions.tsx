import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { LINE_ENDINGS } from '../../../model/preferences';
import { Choice, Row, Switch } from '../../../ui';
import { useEngine } from '../../useEngine';

const ENDINGS = LINE_ENDINGS.map((value) => ({
  value,
  label: value === 'none' ? 'None' : value.toUpperCase(),
}));

export function SendOptions(): ReactElement {
  const { terminal } = useEngine();
  const mode = useAtomValue(terminal.modeAtom);
  const lineEnding = useAtomValue(terminal.lineEndingAtom);

  return (
    <Row wrap gap="xs" style={styles.row}>
      {mode === 'hex' ? (
        <Switch label="Send as hex" value onChange={terminal.setHex} />
      ) : (
        <Choice
          hideLabel
          label="Line ending"
          options={ENDINGS}
          value={lineEnding}
          onChange={terminal.setLineEnding}
        />
      )}
      <Switch label="Raw mode" value={mode !== 'servo'} onChange={terminal.setRaw} />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    justifyContent: 'space-between',
    columnGap: { phone: theme.space.xs, tablet: theme.space.lg },
  },
}));
