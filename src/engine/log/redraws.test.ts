import { createFakeClock } from '../../../test/support/simulated/fakeClock';
import { encodeText } from '../../support/text';
import { createLog } from './createLog';

const times = (count, text) => Array.from({ length: count }, (_, at) => text(at)).join('');

test.each([
  ['a percentage', times(301, (n) => `Sent ${Math.floor(n / 3)}%\r`), ['Sent 100%']],
  ['a bar, CR first', times(9, (n) => `\r[${'#'.repeat(n).padEnd(8)}]`), ['[########]']],
  ['blocks', times(5, (n) => `\r${'█'.repeat(n + 1)}`), ['█████']],
  [
    'esptool',
    `Erased\r\n${times(20, (n) => `\rWriting at 0x${n.toString(16)}000... (${n + 81} %)`)}\r\nDone\r\n`,
    ['Erased', 'Writing at 0x13000... (100 %)', 'Done'],
  ],
  ['a spinner', 'Up\nWait |\rWait /\rWait -\rFailed\n', ['Up', 'Wait -', 'Failed']],
  ['a counter', `Up\n${times(50, (n) => `block ${n} of 49\x1b[K\r`)}`, ['Up', 'block 49 of 49']],
  ['a line that only starts alike', 'Up\nOK\rOK so far\n', ['Up', 'OK', 'OK so far']],
  ['lines that end in CR', 'OK\rOK\rT=21\rT=22\r', ['OK', 'OK', 'T=21', 'T=22']],
  ['a humidity that ends in CR', 'RH 45%\rRH 45%\rRH 46%\r', ['RH 45%', 'RH 45%', 'RH 46%']],
])('%s', (_, text, rows) => {
  for (const reads of [[encodeText(text)], [...encodeText(text)].map((byte) => [byte])]) {
    const log = createLog(createFakeClock(), () => 100);
    for (const read of reads) log.received(Uint8Array.from(read));
    expect(log.lines().map((line) => line.text)).toEqual(rows);
    expect(log.addedCount()).toBe(rows.length);
  }
});

test('answers that end in CR get a row each, from a device that also uses LF', () => {
  const log = createLog(createFakeClock(), () => 100);
  log.received(encodeText('Scale v2\r\n'));
  for (const answer of ['10 g\r', '11 g\r']) {
    log.sent(encodeText('W\r'));
    log.received(encodeText(answer));
  }
  expect(log.lines().map(({ text }) => text)).toEqual(['Scale v2', 'W', '10 g', 'W', '11 g']);
});

test('a write does not bring a redrawn row back', () => {
  const log = createLog(createFakeClock(), () => 100);
  log.received(encodeText('\r1%\r2%'));
  log.sent(encodeText('q'));
  expect(log.lines().map(({ text }) => text)).toEqual(['2%', 'q']);
});
