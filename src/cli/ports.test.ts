import { autoDetect } from '@serialport/bindings-cpp';
import * as kernel from '../platforms/node/serial/listFromKernel';
import { printPorts } from './ports';

const BUILT_IN = { path: '/nowhere/ttyS0' };
const CH340 = { path: '/nowhere/ttyUSB0', vendorId: '1a86', productId: '7523' };
const FTDI = {
  path: '/nowhere/ttyUSB10',
  vendorId: '0403',
  productId: '6001',
  manufacturer: 'FTDI',
};

async function print(listed, options = {}) {
  jest.spyOn(autoDetect(), 'list').mockResolvedValue(listed);
  const [out, err] = ['log', 'error'].map((name) => jest.spyOn(console, name).mockImplementation());
  await printPorts(options);
  return { out: out.mock.calls.flat(), err: err.mock.calls.join('\n') };
}

afterEach(() => jest.restoreAllMocks());

test('it lists USB ports, and marks the one that needs no --serial', async () => {
  expect(await print([BUILT_IN, CH340, FTDI])).toEqual({
    out: [
      '/nowhere/ttyUSB0   1a86:7523  CH340, connects by itself',
      '/nowhere/ttyUSB10  0403:6001  FTDI',
    ],
    err: '',
  });
});

test('with no USB port it says what to try', async () => {
  expect(await print([BUILT_IN])).toEqual({ out: [], err: expect.stringMatching(/cable.*--all/s) });
});

(process.platform === 'linux' ? test : test.skip)('it needs no udev', async () => {
  jest.spyOn(autoDetect(), 'list').mockRejectedValueOnce(new Error('spawn udevadm ENOENT'));
  jest
    .spyOn(kernel, 'listFromKernel')
    .mockResolvedValue([{ ...CH340, path: '/dev/null' }, FTDI] as never);
  expect((await print([])).out).toEqual(['/dev/null  1a86:7523  CH340, connects by itself']);
});

test('--all lists the rest', async () => {
  expect((await print([BUILT_IN], { all: true })).out).toEqual(['/nowhere/ttyS0  ----:----']);
});
