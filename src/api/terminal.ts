import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import { createLogView } from '../engine/log/createLogView';
import { LogRequestSchema } from '../model/log';
import { LINE_ENDINGS } from '../model/preferences';
import { CommandDraftSchema, InputModeSchema, SavedCommandSchema } from '../model/savedCommand';
import { wholeNumber } from '../support/check';
import { command, topic, topicFor } from './define';

export function logApi({ log, clock }: Engine) {
  const view = createLogView(log, clock);
  return {
    totals: topic({ read: log.totals, on: [log.onChange] }),
    shown: topicFor(LogRequestSchema, (request) => ({
      read: view.shown,
      on: [(onChange) => view.watch(request, onChange)],
    })),
    copy: command([], view.copy),
    clear: command([], log.clear),
  };
}

export const terminalApi = ({ terminal, connection, library, joints }: Engine) => ({
  send: command([v.string(), InputModeSchema], terminal.send),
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
  signals: topic(connection.signalsAtom),
  setSignal: command([v.picklist(['dtr', 'rts']), v.boolean()], (line, isOn) =>
    terminal.signals.set({ [line]: isOn }),
  ),
  reset: command([], terminal.signals.reset),
  sendBreak: command([], terminal.signals.sendBreak),
});

export const recorderApi = ({ terminal: { recorder } }: Engine) => ({
  current: topic(recorder.currentAtom),
  failure: topic(recorder.failureAtom),
  dismissFailure: command([], recorder.dismissFailure),
  start: command([], recorder.start),
  stop: command([], recorder.stop),
  flush: command([], recorder.flush),
  list: command([], recorder.list),
  remove: command([v.string()], recorder.remove),
});
