import type { BoardProfile } from '../../../model/board';
import type { Wiring } from '../../../model/wiring';
import { formatMove, LINE_END } from '../../../model/commands/formatCommand';
import { byteTimeMs } from '../../connection/lineSettings';
import { ok, type Result } from '../../../support/result';
import type { FileSequence } from '../../../formats/read/contents';
import { oneLine } from '../../../formats/oneLine';
import { planExport, type PlannedSequence } from './planExport';

/** These boards' pins have a rate of their own, whatever USB runs at. This is how they are sold. */
export const pinBaudOf = ({ firmware }: BoardProfile, usbBaud: number): number =>
  firmware === 'torobot' || firmware === 'rtrobot' ? 9600 : usbBaud;

function formatCalls(sequence: PlannedSequence, profile: BoardProfile, byteMs: number): string {
  // The closing quote keeps a backslash in the name from joining the next line to the comment.
  const heading = sequence.name ? `  // "${oneLine(sequence.name)}"\n` : '';
  const calls = sequence.segments.map((segment) => {
    if (segment.targets.length === 0) return `  waitFor(${segment.lastsMs});\n`;
    const line = formatMove(segment);
    const wireMs = Math.ceil((line.length + LINE_END.length) * byteMs);
    const boardMs = profile.queuesMoves ? segment.timeMs : 0;
    return `  sendLine(F("${line}"), ${Math.max(segment.lastsMs, wireMs, boardMs)});\n`;
  });
  return heading + calls.join('');
}

/** An Arduino takes the phone's place: it sends the same lines to the same board. */
export function writeSketch(
  sequences: readonly FileSequence[],
  wiring: Wiring,
  baud: number,
): Result<string> {
  const { profile } = wiring;
  const byteMs = byteTimeMs({ baud, dataBits: 8, parity: 'none', stopBits: 1 });
  const planned = planExport(sequences, wiring, byteMs);
  if (!planned.ok) return planned;
  const calls = planned.value.map((sequence) => formatCalls(sequence, profile, byteMs));

  return ok(`// Made by Servo Controller Terminal for the board profile "${profile.label}".
//
// Upload this first. Then join the Arduino's TX pin to the servo board's RX pin, and GND to GND.
// It plays whenever the Arduino starts, and the first move is at full speed: stand clear.

#include <Arduino.h>

const unsigned long BAUD = ${baud};  // must match the servo board's pins
const unsigned long START_DELAY_MS = 2000;  // lets the servo board start
const bool REPEAT = false;

// Where Serial is the USB port, the TX pin has another name.
#ifdef SERIAL_PORT_HARDWARE
#define SERVO_PORT SERIAL_PORT_HARDWARE
#else
#define SERVO_PORT Serial
#endif

unsigned long dueMs = 0;

// Counts from the last deadline, so that delays do not add up.
void waitFor(unsigned long durationMs) {
  while (millis() - dueMs < durationMs) yield();
  dueMs += durationMs;
}

void sendLine(const __FlashStringHelper *line, unsigned long untilNextMs) {
  SERVO_PORT.print(line);
  SERVO_PORT.print(F("\\r\\n"));
  waitFor(untilNextMs);
}

void playAll() {
${calls.join('\n')}}

void setup() {
  SERVO_PORT.begin(BAUD);
  dueMs = millis();
  waitFor(START_DELAY_MS);
  playAll();
}

void loop() {
  if (REPEAT) playAll();
}
`);
}
