import { BOARD_PROFILES } from '../../model/boards/board';
import { quote } from '../../model/commands/parseCommand';
import { SPEED_CAP_RANGE_US_PER_S } from '../../model/joints/joint';
import { NAME_LENGTH } from '../../model/names';
import { CENTRE_US, PULSE_RANGE_US, type Pose } from '../../model/poses/pose';
import { STEP_TIME_RANGE_MS, type Step } from '../../model/sequences/sequence';
import { clamp, type Range } from '../../support/range';
import type { Work } from '../../support/work';
import type { FileChannel, FileContents, ReadOptions } from '../contents';
import { fail, failAt, quoteName, within } from '../faults';
import { Collector } from './collector';
import { childrenOf, type XmlElement } from './trees';

const QUARTERS_PER_US = 4;
const DEFAULT_PERIOD_MS = 20;
const WHOLE = /^\s*\d+(?:\.0*)?\s*$/;

/** One entry for each of the Maestro's channels: null for an input or an output. */
type Channels = (FileChannel | null)[];

const quartersToUs = (quarters: number): number => Math.round(quarters / QUARTERS_PER_US);

function readWhole(subject: string, text: string | undefined): number {
  if (text === undefined) fail(`${subject} is missing`);
  if (!WHOLE.test(text)) fail(`${subject} ${quote(text)} is not a whole number`);
  return Number(text);
}

/** A speed is in quarter-microseconds for each update, and a Mini Maestro's period sets the update. */
function readUpdateMs(period: string | undefined): number {
  if (period === undefined) return DEFAULT_PERIOD_MS / 2;
  const periodMs = readWhole('MiniMaestroServoPeriod', period) / QUARTERS_PER_US / 1000;
  return periodMs < DEFAULT_PERIOD_MS ? periodMs : periodMs / 2;
}

function readServo(
  { attributes }: XmlElement,
  channel: number,
  updateMs: number,
  notices: Set<string>,
): FileChannel {
  const givenMin = quartersToUs(readWhole('min', attributes.min));
  const givenMax = quartersToUs(readWhole('max', attributes.max));
  const home = readWhole('home', attributes.home ?? '0');
  const speed = readWhole('speed', attributes.speed ?? '0');

  const min = Math.max(givenMin, PULSE_RANGE_US.min);
  const max = Math.min(givenMax, PULSE_RANGE_US.max);
  if (min > max) fail(`limits ${givenMin}-${givenMax} allow no pulse in 500-2500`);
  if (min !== givenMin || max !== givenMax) {
    notices.add(`Channel ${channel}: limits ${givenMin}-${givenMax} µs narrowed to ${min}-${max}.`);
  }
  // In the other home modes, the Maestro never sends the stored home.
  const hasHome = attributes.homemode?.toLowerCase() === 'goto' && home > 0;
  const speedUsPerS = Math.round(((speed / QUARTERS_PER_US) * 1000) / updateMs);
  if (Number(attributes.acceleration) > 0) notices.add('Acceleration limits are left out.');
  return {
    channel,
    name: attributes.name?.trim() ?? '',
    minUs: min,
    maxUs: max,
    homeUs: clamp(hasHome ? quartersToUs(home) : CENTRE_US, { min, max }),
    speedCapUsPerS: speed === 0 ? null : clamp(speedUsPerS, SPEED_CAP_RANGE_US_PER_S),
  };
}

function readChannels(root: XmlElement, allowed: Range, notices: Set<string>): Channels {
  const [list] = childrenOf(root, 'Channels');
  const updateMs = readUpdateMs(list?.attributes.MiniMaestroServoPeriod);
  return childrenOf(list, 'Channel').map((element, index) => {
    const channel = within('channel', allowed.min + index, allowed);
    if (/^(input|output)$/i.test(element.attributes.mode ?? '')) {
      notices.add(`Channel ${channel} is not a servo, and is left out.`);
      return null;
    }
    try {
      return readServo(element, channel, updateMs, notices);
    } catch (error) {
      return failAt(`Maestro channel ${index}: `, error);
    }
  });
}

/**
 * The targets come first. A list of speeds follows an `s`, and one of accelerations an `a`.
 * A frame made on another size of Maestro has fewer or more targets than there are channels.
 */
function readPose(text: string, channels: Channels, notices: Set<string>): Pose {
  const listsAt = text.search(/\s[sa]\s/i);
  const targetList = listsAt < 0 ? text : text.slice(0, listsAt);
  const targets = targetList
    .trim()
    .split(/\s+/, channels.length + 1)
    .filter(Boolean);
  if (targets.length > channels.length) notices.add('Targets past the last channel are left out.');
  const pose: Record<number, number> = {};
  targets.forEach((target, index) => {
    const quarters = readWhole('target', target);
    if (!channels[index]) return;
    if (quarters === 0) {
      return notices.add('Where a frame switches a servo off, the servo stays where it is.');
    }
    const { channel, minUs, maxUs } = channels[index];
    const pulseUs = quartersToUs(quarters);
    pose[channel] = clamp(pulseUs, { min: minUs, max: maxUs });
    if (pulseUs < minUs || pulseUs > maxUs) {
      notices.add(`Channel ${channel}: targets past its limits stop at them, as on the Maestro.`);
    }
  });
  return pose;
}

function readFrame(
  { attributes, text }: XmlElement,
  channels: Channels,
  notices: Set<string>,
): Step {
  const moveMs = within('duration', readWhole('duration', attributes.duration), STEP_TIME_RANGE_MS);
  const pose = readPose(text, channels, notices);
  const step: Step = { pose, moveMs, holdMs: 0, easing: 'linear' };
  const name = attributes.name?.trim().slice(0, NAME_LENGTH);
  return name ? { name, ...step } : step;
}

export function* readMaestro(root: XmlElement, options: ReadOptions): Work<FileContents> {
  const collector = new Collector();
  const { notices } = collector;
  const { board = BOARD_PROFILES.standard } = options;
  collector.noticeFirstChannel('The Maestro', 'channel', board);
  const channels = readChannels(root, { ...options.channels, min: board.channels.min }, notices);

  const sequences = childrenOf(childrenOf(root, 'Sequences')[0], 'Sequence');
  for (const [index, sequence] of sequences.entries()) {
    const name = sequence.attributes.name?.trim() || `Sequence ${index}`;
    collector.begin(name);
    notices.add("A frame's duration becomes its step's move time.");
    if (sequence.attributes.useSpeedAndAcceleration?.toLowerCase() === 'true') {
      notices.add('Speeds and accelerations stored in frames are left out.');
    }
    for (const [frameIndex, frame] of childrenOf(sequence, 'Frame').entries()) {
      try {
        collector.add(readFrame(frame, channels, notices));
      } catch (error) {
        const frameName = quoteName(frame.attributes.name ?? `Frame ${frameIndex}`);
        failAt(`sequence ${quoteName(name)}, frame ${frameName}: `, error);
      }
      yield;
    }
  }
  if (childrenOf(root, 'Script').some(({ text }) => /\S/.test(text))) {
    notices.add('The script is left out.');
  }
  const servos = channels.filter((channel) => channel !== null);
  return collector.finish('maestro', servos);
}
