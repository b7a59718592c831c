import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import { createLogView } from '../engine/log/createLogView';
import { LogRequestSchema, PlaceSchema } from '../model/terminal/log';
import { PaceSchema } from '../model/terminal/pace';
import { LINE_ENDINGS } from '../model/settings';
import {
  CommandDraftSchema,
  InputModeSchema,
  SavedCommandSchema,
} from '../model/terminal/savedCommand';
import { wholeNumber } from '../support/check';
import { attempt } from '../support/result';
import { command, topic, topicFor } from './define';

/** While each change brings a whole new screenful, which nobody can read. */
const FLOOD_EVERY_MS = 250;

export function logApi({ log, clock }: Engine) {
  const view = createLogView(log, clock);
  return {
    totals: topic({ read: log.totals, on: [log.onChange] }),
    shown: topicFor(LogRequestSchema, (request) => {
      let [lastCount, newCount] = [log.addedCount(), 0];
      return {
        read() {
          [lastCount, newCount] = [log.addedCount(), log.addedCount() - lastCount];
          return view.shown();
        },
        on: [(onChange) => view.watch(request, onChange)],
        get everyMs() {
          return newCount > request.take && !request.hasPlot ? FLOOD_EVERY_MS : 0;
        },
      };
    }),
    copy: command([v.nullable(v.object({ min: PlaceSchema, max: PlaceSchema }))], view.copy),
    clear: command([], log.clear),
  };
}

export const terminalApi = ({ terminal, connection, library, joints }: Engine) => ({
  send: command([v.string(), InputModeSchema, v.nullable(v.picklist(LINE_ENDINGS))], terminal.send),
  repeat: command([SavedCommandSchema], terminal.repeat),
  setPace: command([v.partial(PaceSchema)], (change) =>
    library.settings.update({ pace: { ...library.settings.get().pace, ...change } }),
  ),
  jobs: topic(terminal.jobs.statusesAtom),
  cancel: command([v.string()], terminal.jobs.cancel),
  outcome: topic(terminal.jobs.outcomeAtom),
  dismissOutcome: command([], terminal.jobs.dismissOutcome),
  sendKey: command([wholeNumber('key', { min: 0, max: 31 })], terminal.sendKey),
  setLineEnding: command([v.picklist(LINE_ENDINGS)], (lineEnding) =>
    library.settings.update({ lineEnding }),
  ),
  hint: topicFor(v.object({ text: v.string(), mode: InputModeSchema }), ({ text, mode }) => ({
    read: () => terminal.hintFor(text, mode),
    on: [joints.wiringAtom, library.settings.atom],
  })),
  recent: topic(terminal.recentAtom),
  saved: topic(terminal.saved.atom),
  save: command([CommandDraftSchema], terminal.saved.save),
  remove: command([SavedCommandSchema], terminal.saved.remove),
  move: command([v.string(), v.picklist([-1, 1])], terminal.saved.move),
  signals: topic(connection.signalsAtom),
  setSignal: command([v.picklist(['dtr', 'rts']), v.boolean()], (line, isOn) =>
    terminal.signals.set({ [line]: isOn }),
  ),
  reset: command([], terminal.signals.reset),
  sendBreak: command([], terminal.signals.sendBreak),
});

/** As much as a phone passes on in a few milliseconds. */
const RECORDING_PIECE_BYTES = 32_768;

export const recorderApi = ({ ports, terminal: { recorder } }: Engine) => ({
  current: topic(recorder.currentAtom),
  failure: topic(recorder.failureAtom),
  dismissFailure: command([], recorder.dismissFailure),
  start: command([], recorder.start),
  stop: command([], recorder.stop),
  flush: command([], recorder.flush),
  list: command([], recorder.list),
  /** The piece that starts at this offset. An empty one is the last. */
  read: command([v.string(), v.pipe(v.number(), v.safeInteger(), v.minValue(0))], (name, offset) =>
    attempt(ports.recordings.readRecording(name, offset, RECORDING_PIECE_BYTES)),
  ),
  remove: command([v.string()], recorder.remove),
});
