import isEqual from 'fast-deep-equal';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import type { ReactElement } from 'react';
import { anglesOver, PRESET_SPANS_DEGREES, spanDegreesOf } from '../../model/joints/angle';
import { Button, Choice, Section } from '../../ui';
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

  let note = 'With 0° at the centre.';
  if (!angleScale) note = `It counts as ${profile.unit.spanDegrees}°.`;
  else if (!preset) note = `Measured: ${Math.abs(spanDegreesOf(angleScale)).toFixed(1)}°.`;

  return (
    <Section title="Angles">
      <Choice
        label="Full travel"
        note={note}
        options={[{ value: NOT_SET, label: 'Not set' }, ...SPAN_OPTIONS]}
        value={angleScale ? (preset ?? null) : NOT_SET}
        onChange={(span) => form.set({ angleScale: span === NOT_SET ? null : anglesOver(span) })}
      />
      <Button
        icon={DraftingCompass}
        label={form.edited ? 'Save and measure two angles' : 'Measure two angles'}
        onPress={onMeasure}
      />
    </Section>
  );
}
