import isEqual from 'fast-deep-equal';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import type { ReactElement } from 'react';
import { anglesOver, PRESET_SPANS_DEGREES, spanDegreesOf } from '../../model/joints/angle';
import { Button, Choice, Fold, Section } from '../../ui';
import { useWiring } from '../useApi';
import type { SetupForm } from './useSetupForm';

const NOT_SET = 0;

export const SPAN_OPTIONS = PRESET_SPANS_DEGREES.map((value) => ({ value, label: `${value}°` }));

export function AnglesSection({
  form,
  onMeasure,
}: {
  form: SetupForm;
  onMeasure(): void;
}): ReactElement {
  const { angleScale } = form.joint;
  const { profile } = useWiring();
  const preset = PRESET_SPANS_DEGREES.find((span) => isEqual(anglesOver(span), angleScale));

  const note = angleScale
    ? `It turns ${Number(Math.abs(spanDegreesOf(angleScale)).toFixed(1))}°, ${preset ? 'with 0° at the centre' : 'as measured'}.`
    : `Not set, so it counts as ${profile.unit.spanDegrees}°.`;

  return (
    <Section flush>
      <Fold title="Angles" note={note}>
        <Choice
          label="Full travel"
          options={[{ value: NOT_SET, label: 'Not set' }, ...SPAN_OPTIONS]}
          value={angleScale ? (preset ?? null) : NOT_SET}
          onChange={(span) => form.set({ angleScale: span === NOT_SET ? null : anglesOver(span) })}
        />
        <Button
          icon={DraftingCompass}
          label={form.edited ? 'Save and measure two angles' : 'Measure two angles'}
          onPress={onMeasure}
        />
      </Fold>
    </Section>
  );
}
