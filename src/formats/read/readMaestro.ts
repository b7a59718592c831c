import type { XmlElement } from '@rgrove/parse-xml';
import { PULSE_RANGE_US, type Pose } from '../../model/pose';
import { STEP_TIME_RANGE_MS, type Step } from '../../model/sequence';
import { clamp, isWithin, outside } from '../../support/check';
import { ok, refuse, type Result } from '../../support/result';
import type { FileChannel, FileContents, ReadOptions } from './contents';
import { quartersToUs, readMaestroChannels, readWhole } from './maestroChannels';
import { quoteName, refuseAt } from './place';
import { createSequenceCollector } from './sequenceCollector';
import { elementsAt } from './xml';

type Channels = readonly (FileChannel | null)[];

/** The targets come first. A list of speeds follows an `s`, and one of accelerations an `a`. */
function readPose(text: string, channels: Channels, notices: Set<string>): Result<Pose> {
  const listsAt = text.search(/\s[sa]\s/i);
  const targets = (listsAt < 0 ? text : text.slice(0, listsAt))
    .trim()
    .split(/\s+/, channels.length + 1);
  if (targets.length !== channels.length) {
    return refuse(`it needs one target for each of the ${channels.length} channels`);
  }
  const pose: Record<number, number> = {};
  for (let index = 0; index < targets.length; index++) {
    const quarters = readWhole('target', targets[index]);
    if (!quarters.ok) return quarters;
    const setup = channels[index];
    if (!setup) continue;
    const { channel, minUs, maxUs } = setup;
    if (quarters.value === 0) {
      notices.add('Where a frame switches a servo off, the servo stays where it is.');
      continue;
    }
    const pulseUs = quartersToUs(quarters.value);
    if (!isWithin(pulseUs, PULSE_RANGE_US)) {
      return refuse(outside(`channel ${channel} pulse`, pulseUs, PULSE_RANGE_US));
    }
    pose[channel] = clamp(pulseUs, { min: minUs, max: maxUs });
    if (pose[channel] !== pulseUs) {
      notices.add(`Channel ${channel}: targets past its limits stop at them, as on the Maestro.`);
    }
  }
  return ok(pose);
}

function readFrame(frame: XmlElement, channels: Channels, notices: Set<string>): Result<Step> {
  const duration = readWhole('duration', frame.attributes.duration);
  if (!duration.ok) return duration;
  if (!isWithin(duration.value, STEP_TIME_RANGE_MS)) {
    return refuse(outside('duration', duration.value, STEP_TIME_RANGE_MS));
  }
  const pose = readPose(frame.text, channels, notices);
  if (!pose.ok) return pose;
  const step: Step = { pose: pose.value, moveMs: duration.value, holdMs: 0, easing: 'linear' };
  const name = frame.attributes.name?.trim();
  return ok(name ? { name, ...step } : step);
}

export function readMaestro(root: XmlElement, options: ReadOptions): Result<FileContents> {
  const notices = new Set(['The Maestro counts channels from 0: its channel 0 is channel 1 here.']);
  const channels = readMaestroChannels(root, options, notices);
  if (!channels.ok) return channels;

  const collector = createSequenceCollector();
  for (const [index, sequence] of elementsAt(root, 'Sequences', 'Sequence').entries()) {
    const name = sequence.attributes.name?.trim() || `Sequence ${index}`;
    collector.begin(name);
    notices.add("A frame's duration becomes its step's move time.");
    if (sequence.attributes.useSpeedAndAcceleration?.toLowerCase() === 'true') {
      notices.add('Speeds and accelerations stored in frames are left out.');
    }
    for (const [frameIndex, frame] of elementsAt(sequence, 'Frame').entries()) {
      const step = readFrame(frame, channels.value, notices);
      const added = step.ok ? collector.add(step.value) : step;
      if (!added.ok) {
        const frameName = quoteName(frame.attributes.name ?? `Frame ${frameIndex}`);
        return refuseAt(`sequence ${quoteName(name)}, frame ${frameName}`, added);
      }
    }
  }
  if (elementsAt(root, 'Script').some(({ text }) => text.trim() !== '')) {
    notices.add('The script is left out.');
  }
  return ok({
    format: 'maestro',
    sequences: collector.sequences,
    channels: channels.value.filter((channel) => channel !== null),
    notices: [...notices],
  });
}
