// Written apart from the app's reader. The real thing, liblo, is used in test/cli/osc.test.ts.

function padded(text: string) {
  const bytes = Buffer.from(text);
  return Buffer.concat([bytes, Buffer.alloc(4 - (bytes.length % 4))]);
}

function word(write: (bytes: Buffer) => unknown) {
  const bytes = Buffer.alloc(4);
  write(bytes);
  return bytes;
}

export const oscMessage = (address: string, ...values: (number | string)[]) =>
  Buffer.concat([
    padded(address),
    padded(`,${values.map((one) => (typeof one === 'number' ? 'f' : 's')).join('')}`),
    ...values.map((one) =>
      typeof one === 'number' ? word((bytes) => bytes.writeFloatBE(one)) : padded(one),
    ),
  ]);

export const oscBundle = (...packets: Buffer[]) =>
  Buffer.concat([
    padded('#bundle'),
    Buffer.from('0000000000000001', 'hex'),
    ...packets.flatMap((packet) => [word((bytes) => bytes.writeUInt32BE(packet.length)), packet]),
  ]);
