import { atom, createStore } from 'jotai';
import { createPausableStore } from './pausableStore';

function setUp() {
  const store = createStore();
  const view = createPausableStore(store);
  const [first, second] = [atom(0), atom(0)];
  const heard = [];
  const derive = jest.fn((get) => get(first));
  const cancel = view.sub(atom(derive), () => heard.push('first'));
  view.sub(second, () => heard.push('second'));
  view.setPaused(false);
  return { store, view, first, heard, derive, cancel };
}

test('while paused nothing is derived; on resuming only what changed is heard, once', () => {
  const { store, view, first, heard, derive } = setUp();
  view.setPaused(true);
  derive.mockClear();
  store.set(first, 1);
  store.set(first, 2);
  expect(derive).not.toHaveBeenCalled();

  view.setPaused(false);
  expect(heard).toEqual(['first']);
  store.set(first, 3);
  expect(heard).toEqual(['first', 'first']);
});

test.each([true, false])('a subscription that ends stays ended (paused: %s)', (paused) => {
  const { store, view, first, heard, cancel } = setUp();
  view.setPaused(paused);
  cancel();
  view.setPaused(false);
  store.set(first, 1);
  expect(heard).toEqual([]);
});

test('a value that was read while paused, and has since gone back, is heard', () => {
  const store = createStore();
  const view = createPausableStore(store);
  const [pulseAtom, listener] = [atom(1000), jest.fn()];
  view.sub(pulseAtom, listener);
  store.set(pulseAtom, 2000);
  view.get(pulseAtom);
  store.set(pulseAtom, 1000);

  view.setPaused(false);

  expect(listener).toHaveBeenCalledTimes(1);
});
