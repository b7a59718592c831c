import { waitFor } from './launchApp';
import { launchControl, type Options } from './launchControl';
import { robotScreens } from './robotScreens';
import { expectLines } from './screenActions';

/** The app, with the controls of channel set-up and the sequence editor. */
export async function launchRobot(options?: Options) {
  const app = await launchControl(options);
  const screens = robotScreens(app.page);
  return Object.assign(app, screens, {
    /** Waits for exactly these lines at the board, and forgets them. */
    async takeLines(...lines: string[]) {
      await expectLines(app, lines);
      app.board.clear();
    },
    /** Waits until this line is the last at the board, and forgets all so far. */
    async skipTo(line: string) {
      await waitFor(() => expect(app.board.lines().at(-1)).toBe(line));
      app.board.clear();
    },
    async expectAccessible() {
      for (const colorScheme of ['dark', 'light'] as const) {
        await app.page.emulateMedia({ colorScheme });
        await waitFor(async () => expect(await app.axeViolations()).toEqual([]));
      }
    },
    async openSequence(name: string) {
      await screens.openShelf('Sequences');
      await screens.press(new RegExp(`^${name}`));
    },
  });
}

/** The line that moves channels 1, 2 and so on to these pulses. */
export const lineOf = (pulses: number[], timeMs: number) =>
  `${pulses.map((pulseUs, index) => `#${index + 1}P${pulseUs}`).join('')}T${timeMs}`;
