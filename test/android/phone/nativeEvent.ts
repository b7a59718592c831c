/** A TurboModule's event. As on a phone it arrives later, and is lost if nobody listens then. */
export function nativeEvent() {
  const handlers = new Set<(value) => void>();
  const subscribe = (handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  };
  const emit = (value?: unknown) =>
    queueMicrotask(() => [...handlers].forEach((handler) => handler(value)));
  return Object.assign(subscribe, { emit });
}
