import { generate } from 'selfsigned';

/** A key and its certificate, as PEM. It is pinned, and not checked against a date or an authority. */
export async function makeIdentity(): Promise<string> {
  const name = [{ name: 'commonName', value: 'Servo Controller Terminal' }];
  const made = await generate(name, { keyType: 'ec', algorithm: 'sha256' });
  return `${made.private}\n${made.cert}\n`;
}
