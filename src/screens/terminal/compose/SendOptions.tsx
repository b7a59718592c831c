import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Choice, Row, Switch } from '../../../ui';
import { useApi, useTopic } from '../../useApi';
import { modeAtom, sendsHexAtom, sendsRawAtom } from '../viewAtoms';
import { ENDINGS } from '../words';

export function SendOptions({ isLabelled }: { isLabelled?: boolean }): ReactElement {
  const { terminal } = useApi();
  const mode = useAtomValue(modeAtom);
  const setRaw = useSetAtom(sendsRawAtom);
  const setHex = useSetAtom(sendsHexAtom);
  const { lineEnding } = useTopic('app.settings');

  return (
    <Row wrap gap="xs" align="flex-end" style={styles.row}>
      {mode === 'hex' ? (
        <Switch label="Send as hex" value onChange={setHex} />
      ) : (
        <Choice
          hideLabel={!isLabelled}
          label="Line ending"
          options={ENDINGS}
          value={lineEnding}
          onChange={(ending) => void terminal.setLineEnding(ending)}
        />
      )}
      <Switch
        label="Raw mode"
        value={mode !== 'servo'}
        onChange={(isRaw) => {
          setRaw(isRaw);
          setHex(false);
        }}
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
