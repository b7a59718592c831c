import { launchWithFingers } from './fingers';
import type { Options } from './launchControl';
import { robotScreens } from './robotScreens';

/** The app on a touch screen, at the sequence of that name. */
export async function openTimeline(name: string, dataFolder: string, options?: Options) {
  const app = await launchWithFingers({ ...options, dataFolder });
  const screens = robotScreens(app.page);
  await screens.openShelf('Sequences');
  await screens.press(new RegExp(`^${name}`));

  return Object.assign(app, screens, {
    caption: () => app.page.getByTestId('selection').innerText(),
    /** Where the keys of a lane are on the window. */
    keysOf: (lane: number | string) =>
      app.page.getByTestId(`keys-${lane}`).evaluate((path: SVGPathElement) =>
        [...path.getAttribute('d').matchAll(/M(\S+) ([\d.]+)/g)].map(([, x, y]) => {
          const point = new DOMPoint(Number(x), Number(y)).matrixTransform(path.getScreenCTM());
          return { x: point.x, y: point.y };
        }),
      ),
  });
}
