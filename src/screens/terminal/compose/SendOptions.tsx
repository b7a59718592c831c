import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { LINE_ENDINGS } from '../../../model/preferences';
import { Choice, Row, Switch } from '../../../ui';
import { useApi, useTopic } from '../../useApi';
import { modeAtom } from '../viewAtoms';

const ENDINGS = LINE_ENDINGS.map((value) => ({
  value,
  label: value === 'none' ? 'None' : value.toUpperCase(),
}));

export function SendOptions(): ReactElement {
  const { terminal } = useApi();
  const [mode, setMode] = useAtom(modeAtom);
  const { lineEnding } = useTopic('app.settings');

  return (
    <Row wrap gap="xs" style={styles.row}>
      {mode === 'hex' ? (
        <Switch label="Send as hex" value onChange={() => setMode('servo')} />
      ) : (
        <Choice
          hideLabel
          label="Line ending"
          options={ENDINGS}
          value={lineEnding}
          onChange={(ending) => void terminal.setLineEnding(ending)}
        />
      )}
      <Switch
        label="Raw mode"
        value={mode !== 'servo'}
        onChange={(isRaw) => setMode(isRaw ? 'raw' : 'servo')}
      />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    justifyContent: 'space-between',
    columnGap: { phone: theme.space.xs, tablet: theme.space.lg },
  },
}));
