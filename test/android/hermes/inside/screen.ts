import { createFingers } from './fingers';
import { uncounted } from './thread';

type Name = string | RegExp;

const textOf = (view) => (view.props.text ?? '') + view.children.map(textOf).join('');
const nameOf = (view) => view.props.accessibilityLabel ?? textOf(view);
const asData = ({ tag, name, props, children }) => ({
  tag,
  name,
  props,
  children: children.map(asData),
});

/** What a person can see and do. Controls go by their accessible names. */
export function createScreen(fabric) {
  let keystrokes = 0;
  const fingers = createFingers(fabric);
  const controls = () => fabric.shown().filter(({ props }) => props.accessible);

  /** The last, since a stack keeps the screens beneath its top one. */
  const match = uncounted((name: Name) =>
    controls().findLast((view) =>
      typeof name === 'string' ? nameOf(view) === name : name.test(nameOf(view)),
    ),
  );

  function find(name: Name) {
    const view = match(name);
    if (view) return view;
    throw new Error(`Nothing on screen is named ${name}: ${controls().map(nameOf).join(' | ')}`);
  }

  const emit = (name: Name, event: string, payload = {}) => fabric.emit(find(name), event, payload);

  const text = uncounted(() =>
    fabric
      .shown()
      .filter(({ name }) => name === 'RCTText' || name === 'AndroidTextInput')
      .map(textOf)
      .join('\n'),
  );

  return {
    text,
    emit,
    has: (name: Name) => match(name) !== undefined,
    find: (name: Name) => asData(find(name)),
    viewCount: () => fabric.mounted().length,
    overwrites: fabric.overwrites,
    ...fingers,
    land: (name: Name, x?: number, y?: number) => fingers.land(find(name), x, y),
    /** For a drawing, which has no name. */
    landOn: (testID: string, x: number, y: number) =>
      fingers.land(
        fabric.shown().find(({ props }) => props.testID === testID),
        x,
        y,
      ),
    tap: (name: Name) => fingers.lift(fingers.land(find(name))),
    type: (name: Name, typed: string) =>
      emit(name, 'topChange', { text: typed, eventCount: ++keystrokes }),
    submit: (name: Name) => emit(name, 'topSubmitEditing', { text: find(name).props.text }),
  };
}
