import type { BoardProfile } from '../../model/boards/board';
import type { Move } from '../../model/commands/command';
import { formatMove, LINE_END } from '../../model/commands/formatCommand';
import type { Wiring } from '../../model/joints/wiring';
import type { FileSequence } from '../contents';
import { fail, oneLine } from '../faults';
import { withSteps, writeFrames } from './frames';

/** A start bit, eight data bits and a stop bit. */
const BITS_PER_BYTE = 10;

const opening = (profile: BoardProfile, baud: number): string => `\
// Made by Servo Controller Terminal for the board profile "${profile.label}".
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
`;

const ENDING = `}

void setup() {
  SERVO_PORT.begin(BAUD);
  dueMs = millis();
  waitFor(START_DELAY_MS);
  playAll();
}

void loop() {
  if (REPEAT) playAll();
}
`;

/** An Arduino takes the phone's place: it sends the same lines to the same board. */
export function* writeSketch(
  sequences: readonly FileSequence[],
  wiring: Wiring,
  baud: number,
): Iterable<string> {
  const { profile } = wiring;
  if (!profile.takesLines) {
    fail(`a sketch sends lines such as #1P1500T500, which "${profile.label}" does not read`);
  }
  const wireMs = (move: Move): number =>
    Math.ceil(((formatMove(move) + LINE_END).length * BITS_PER_BYTE * 1000) / baud);
  for (const [index, sequence] of withSteps(sequences).entries()) {
    yield index === 0 ? opening(profile, baud) : '\n';
    // The closing quote keeps a backslash in the name from joining the next line to the comment.
    if (sequence.name) yield `  // "${oneLine(sequence.name)}"\n`;
    yield* writeFrames(sequence, { wiring, wireMs }, (frame) =>
      frame.targets.length > 0
        ? `  sendLine(F("${formatMove(frame)}"), ${frame.lastsMs});\n`
        : `  waitFor(${frame.lastsMs});\n`,
    );
  }
  yield ENDING;
}
