import { onCleanUp } from '../../support/cleanUp';
import type { Phone } from '../phone';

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

  // A bare string inside a View is harmless in a browser, and an error on a phone.
  const mount = () => render(createElement(provideRoot()), { unstable_validateStringsRenderedWithinText: true });
  let view = mount();
  onCleanUp(() => view?.unmount());

  /** Does something to the phone, then lets native time pass. */
  const after = (action: () => unknown, durationMs = 0) =>
    act(async () => {
      action();
      await phone.advance(durationMs);
    });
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
    async type(label: string, text: string) {
      const field = view.getByLabelText(label);
      await after(() => fireEvent.changeText(field, text));
      await after(() => fireEvent(field, 'submitEditing'));
    },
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
