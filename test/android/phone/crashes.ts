import { nativeEvent } from './nativeEvent';

export function scriptCrashes(written: () => string) {
  const onCrash = nativeEvent();
  let isWatched = false;

  const kotlin = {
    /** What the board had been sent when the process was allowed to end. */
    writtenAtEnd: null as string | null,
    crash: () => (isWatched ? onCrash.emit() : module.letGo()),
  };

  const module = {
    onCrash,
    watch: () => void (isWatched = true),
    letGo() {
      kotlin.writtenAtEnd ??= written();
      return true;
    },
  };

  return { kotlin, module };
}
