import { KEYBOARD, type ControllerListener, type Controllers } from '../../ports/controllers';
import { pollGamepads } from './gamepads';

/** By its place, so that W, A, S and D lie together in every layout. */
function nameOf({ code }: KeyboardEvent): string | null {
  const found = /^(?:Key|Digit|Arrow|(?=Space))(\w+)$/.exec(code);
  return found && `Key ${found[1]}`;
}

function isForTarget({ target, code, altKey, ctrlKey, metaKey }: KeyboardEvent): boolean {
  const users = code.startsWith('Arrow')
    ? `input, textarea, [role=slider], [aria-keyshortcuts~=${code}]`
    : 'input, textarea';
  return altKey || ctrlKey || metaKey || (target instanceof Element && target.matches(users));
}

export function createWebControllers(): Controllers {
  const takers = new Set<(name: string) => boolean>();

  function hearKeys({ onValues, onGone }: ControllerListener, signal: AbortSignal): void {
    const down = new Set<string>();

    function onKeyDown(event: KeyboardEvent): void {
      // While Command is down, macOS tells of no other key's release.
      if (event.key === 'Meta') onGone(KEYBOARD);
      const name = nameOf(event);
      if (!name || isForTarget(event) || ![...takers].some((isWanted) => isWanted(name))) return;
      event.preventDefault();
      event.stopPropagation();
      if (event.repeat) return;
      down.add(name);
      onValues(KEYBOARD, { [name]: 1 });
    }

    function onKeyUp(event: KeyboardEvent): void {
      const name = nameOf(event);
      if (name && down.delete(name)) onValues(KEYBOARD, { [name]: 0 });
    }

    window.addEventListener('keydown', onKeyDown, { signal, capture: true });
    window.addEventListener('keyup', onKeyUp, { signal, capture: true });
  }

  return {
    listen(listener) {
      const ending = new AbortController();
      const { signal } = ending;
      hearKeys(listener, signal);
      signal.addEventListener('abort', pollGamepads(listener));
      window.addEventListener('blur', listener.onAway, { signal });
      document.addEventListener('visibilitychange', listener.onAway, { signal });
      return () => ending.abort();
    },
    takeKeys(isWanted) {
      takers.add(isWanted);
      return () => void takers.delete(isWanted);
    },
  };
}
