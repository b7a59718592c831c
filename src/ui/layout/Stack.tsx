import { mapValues } from 'es-toolkit/object';
import { Fragment, type ReactElement, type Ref } from 'react';
import { View, type FlexAlignType, type ViewProps, type ViewStyle } from 'react-native';
import { PlainSheet, PlainView } from '../basics/PlainView';
import { themes, type Theme } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import { Gradually } from './Gradually';

type Gap = keyof Theme['space'] | 'none';

interface StackProps extends ViewProps {
  gap?: Gap;
  /** Takes the free space of its parent, and lets long text inside it wrap. */
  fill?: boolean;
  padded?: boolean;
  ref?: Ref<View>;
}

function stack(
  { gap = 'md', fill, padded, ...rest }: StackProps,
  ...own: ViewStyle[]
): ReactElement {
  const layout = [GAPS[gap], fill && LAYOUT.fill, padded && LAYOUT.padded, ...own];
  // Only a caller's style needs unistyles. The prop decides, since a value can come and go.
  return 'style' in rest ? (
    <View {...rest} style={[...layout, rest.style]} />
  ) : (
    <PlainView {...rest} style={layout} />
  );
}

export const Column = (props: StackProps): ReactElement => stack(props);

interface RowProps extends StackProps {
  wrap?: boolean;
  align?: FlexAlignType;
}

export const Row = ({ gap = 'sm', wrap, align = 'center', ...rest }: RowProps): ReactElement =>
  stack({ gap, ...rest }, wrap ? LAYOUT.wrapping : LAYOUT.row, ALIGNED[align]);

export const Divider = (): ReactElement => (
  <PlainView style={DIVIDERS[useTheme().isDark ? 'dark' : 'light']} />
);

/** A list with a divider between each two rows, none of which is lower than `rowDp`. */
export function Divided(props: { rowDp?: number; children: ReactElement[] }): ReactElement {
  return (
    <Gradually rowDp={props.rowDp ?? themes.light.target}>
      {props.children.map((row, index) => (
        <Fragment key={row.key ?? index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Gradually>
  );
}

const { space } = themes.light;

const GAPS = PlainSheet.create(mapValues({ ...space, none: 0 }, (gap) => ({ gap })));

const LAYOUT = PlainSheet.create({
  fill: { flex: 1, minWidth: 0 },
  padded: { paddingHorizontal: space.lg, paddingVertical: space.md },
  row: { flexDirection: 'row' },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap' },
});

const ALIGNED = PlainSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  stretch: { alignItems: 'stretch' },
  baseline: { alignItems: 'baseline' },
});

const DIVIDERS = PlainSheet.create(
  mapValues(themes, ({ colors }) => ({ height: 1, backgroundColor: colors.rule })),
);
