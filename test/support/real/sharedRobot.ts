import { connectPage } from './connectPage';
import { startCli } from './runCli';
import { temporaryFolder } from './temporaryFolder';

type Cli = ReturnType<typeof startCli>;

/** The newest that it has printed. */
export async function codeOf({ waitForOutput }: Cli) {
  const [, code] = await waitForOutput(/Pairing code: (\S+)\n(?![^]*Pairing code)/);
  return code;
}

export const connectFlags = (robot: string, dataFolder = temporaryFolder()) => [
  ...['app', '--no-open', '--http-port', '0'],
  ...['--data', dataFolder, '--connect', robot],
];

export const urlOf = async ({ waitForOutput }: Cli) => (await waitForOutput(/^(http:\S+)\n/))[1];

/** `app --connect`, paired by this code, with a page's client on it. */
export async function connectComputer(robot: string, code: string, dataFolder?: string) {
  const cli = startCli([...connectFlags(robot, dataFolder), '--code', code]);
  const url = await urlOf(cli);
  return { cli, url, page: await connectPage(url) };
}
