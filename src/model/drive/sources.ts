import type { Control, ControlId, Source } from './controls';

export { KEYBOARD } from '../../ports/controllers';

/** What pushes each control its positive way and, after that, its negative way. */
const USUAL: Record<ControlId, [string[], string[]?]> = {
  'left-x': [['Left stick X', 'Key D'], ['Key A']],
  'left-y': [['Left stick Y', 'Key W'], ['Key S']],
  'right-x': [['Right stick X', 'Key Right'], ['Key Left']],
  'right-y': [['Right stick Y', 'Key Up'], ['Key Down']],
  'fader-1': [
    ['D-pad up', 'Key R'],
    ['D-pad down', 'Key F'],
  ],
  'fader-2': [
    ['Gamepad R2', 'Key T'],
    ['Gamepad L2', 'Key G'],
  ],
  'button-1': [['Gamepad A', 'Key 1']],
  'button-2': [['Gamepad B', 'Key 2']],
  'button-3': [['Gamepad X', 'Key 3']],
  'button-4': [['Gamepad Y', 'Key 4']],
  'button-5': [['Gamepad L1', 'Key 5']],
  'button-6': [['Gamepad R1', 'Key 6']],
  stop: [['Gamepad Start', 'Key Space']],
};

/** Of the same stick. Any other source gives itself. */
export const otherAxisOf = (name: string): string =>
  name.replace(/stick [XY]$/, (axis) => (axis === 'stick X' ? 'stick Y' : 'stick X'));

export function sourcesOf({ id, sources }: Control): Source[] {
  const [positive, negative = []] = USUAL[id];
  return (
    sources ?? [
      ...positive.map((name): Source => ({ name, sign: 1 })),
      ...negative.map((name): Source => ({ name, sign: -1 })),
    ]
  );
}
