import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { Span } from '../../../model/timeline/keyList';
import { LANE_DP, xOf, type View } from '../../../model/timeline/view';
import { clamp } from '../../../support/range';
import { PlainView, useTheme } from '../../../ui';
import { isRange, type Desk, type Lane } from '../desk';
import { Traces } from './Traces';

/** Or a browser paints every curve again for each frame of a pinch. */
const OWN_LAYER = Platform.select({ web: { willChange: 'transform' } });

interface SheetDrawingProps {
  desk: Desk;
  lanes: readonly Lane[];
  durationMs: number;
}

/** The last sheet, moved and stretched to the view, so that a frame of a pan or pinch draws nothing. */
export function SheetDrawing({ desk, lanes, durationMs }: SheetDrawingProps): ReactElement | null {
  const { colors } = useTheme();
  const [view, sheet, span] = [
    useAtomValue(desk.view),
    useAtomValue(desk.sheet),
    useAtomValue(desk.span),
  ];
  if (!view || !sheet) return null;
  const { fromMs, spanMs, widthDp } = sheet.view;
  const place = {
    ...OWN_LAYER,
    position: 'absolute',
    top: LANE_DP * lanes.findIndex(({ lane }) => lane === sheet.lanes[0]?.lane),
    width: widthDp,
    transform: [
      { translateX: xOf(view, fromMs + spanMs / 2) - widthDp / 2 },
      { scaleX: (spanMs * view.widthDp) / (view.spanMs * widthDp) },
    ],
  } as const;
  return (
    <>
      <Band
        view={view}
        span={{ fromMs: durationMs, toMs: Infinity }}
        color={colors.scrim}
        opacity={0.45}
      />
      {isRange(span) && <Band {...{ view, span }} color={colors.pad} opacity={0.14} />}
      <PlainView style={place}>
        <Traces sheet={sheet} />
      </PlainView>
    </>
  );
}

function Band(props: { view: View; span: Span; color: string; opacity: number }): ReactElement {
  const { view, span, color: backgroundColor, opacity } = props;
  const edgeAt = (atMs: number): number => clamp(xOf(view, atMs), { min: 0, max: view.widthDp });
  const left = edgeAt(span.fromMs);
  const width = edgeAt(span.toMs) - left;
  return (
    <PlainView
      style={{ position: 'absolute', height: '100%', left, width, backgroundColor, opacity }}
    />
  );
}
