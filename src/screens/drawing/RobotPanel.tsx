import { useAtom } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../../ui';
import { useWiring } from '../useApi';
import { Backdrop } from './Backdrop';
import { RobotDrawing } from './RobotDrawing';
import { selectionAtom } from './SelectionMark';

interface RobotPanelProps {
  heightDp?: number;
  links?: ReactNode;
  corner?: ReactNode;
}

/** The drawing, with `links` at its top left and `corner` at its top right. */
export function RobotPanel({ heightDp, links, corner }: RobotPanelProps): ReactElement {
  const { jointOf } = useWiring();
  const [selection, select] = useAtom(selectionAtom);
  return (
    <Backdrop heightDp={heightDp}>
      <RobotDrawing
        selectedId={selection?.jointId}
        onSelect={(jointId) => select(jointId === null ? null : { jointId })}
      />
      <View style={styles.left}>{links}</View>
      <View style={styles.right}>{corner}</View>
      {selection && (
        <Text variant="note" color="silk" maxFontSizeMultiplier={1.3} style={styles.name}>
          {jointOf(selection.jointId).name}
        </Text>
      )}
    </Backdrop>
  );
}

const styles = StyleSheet.create(({ space }) => ({
  left: { position: 'absolute', left: space.xs, height: '100%', flexWrap: 'wrap' },
  right: { position: 'absolute', right: space.xs },
  name: { position: 'absolute', left: space.md, bottom: space.xs, pointerEvents: 'none' },
}));
