import { onCleanUp } from '../../support/cleanUp';
import type { Phone } from '../phone';

/** A string straight inside a View shows in a browser, and is an error on a phone. */
function bareStrings(node) {
  if (Array.isArray(node)) return node.flatMap(bareStrings);
  if (typeof node === 'string') return [node];
  return node?.children && !/Text|TSpan/.test(node.type) ? bareStrings(node.children) : [];
}

/**
 * Starts index.js in a fresh runtime, as a cold start does, and mounts what it registers.
 * JavaScript's own timers never fire, as on a phone whose app has left the screen.
 */
export async function launch(phone: Phone) {
  jest.resetModules();
  jest.useRealTimers();
  const { AppRegistry } = jest.requireActual('react-native');
  const { createElement } = jest.requireActual('react');
  const { act, fireEvent, render } = jest.requireActual('@testing-library/react-native/pure');
  // Only now: on import, the testing library resets fake timers to Jest's defaults.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  onCleanUp(() => jest.useRealTimers());
  const register = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
  jest.requireActual('../../../index');
  const [[, provideRoot]] = register.mock.calls;

  const mount = () => render(createElement(provideRoot()));
  let view = mount();
  onCleanUp(() => view?.unmount());

  /** Nothing is laid out here, so each view that asks is told once that it fills a small phone. */
  const measured = new WeakSet();
  async function layOut() {
    const waiting = view?.UNSAFE_root.findAll(
      (node) => typeof node.type === 'string' && node.props.onLayout && !measured.has(node),
    );
    const event = {
      persist() {},
      nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 640 } },
    };
    await act(async () => {
      for (const node of waiting ?? []) {
        measured.add(node);
        node.props.onLayout(event);
      }
    });
  }

  /** Does something to the phone, then lets native time pass. */
  async function after(action: () => unknown, durationMs = 0) {
    await act(async () => {
      action();
      await phone.advance(durationMs);
    });
    await layOut();
    expect(bareStrings(view?.toJSON())).toEqual([]);
  }
  await after(() => {});

  const control = (role: string, name: string | RegExp) => view.getByRole(role, { name });
  return {
    after,
    control,
    pass: (durationMs: number) => after(() => {}, durationMs),
    shows: (text: string | RegExp) => view.queryAllByText(text).length > 0,
    async press(name: string | RegExp, role = 'button') {
      const target = control(role, name);
      await after(() => fireEvent.press(target), 20);
    },
    enter: (label: string, text: string) =>
      after(() => fireEvent.changeText(view.getByLabelText(label), text)),
    submit: (label: string) => after(() => fireEvent(view.getByLabelText(label), 'submitEditing')),
    /** The activity is destroyed, and the screens with it. The runtime stays. */
    async swipeAway() {
      await after(() => phone.setInFront(false));
      view.unmount();
      view = null;
    },
    async reopen() {
      view = mount();
      await after(() => phone.setInFront(true));
    },
  };
}
