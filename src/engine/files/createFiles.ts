import type { Device } from '../../formats/rigFile';
import { PART_NAMES, WholeRobotSchema, type Robot } from '../../model/robot';
import { check } from '../../support/check';
import { DONE, ok, refuse, type Result } from '../../support/result';
import type { Work } from '../../support/work';
import { isAnythingMoving, type Context } from '../context';
import type { Control } from '../inputs/control/createControl';
import type { Robots } from '../library/robots/createRobots';
import { runInSlices } from '../timing/slices';
import type { ReadFile } from './additions';
import { exportFile, type ExportRequest } from './exportFile';
import {
  deviceOf,
  planImport,
  previewImport,
  type ImportChoices,
  type ImportPlan,
  type ImportPreview,
} from './planImport';

type Undo = () => Promise<Result>;

const MOVING = refuse('Servos are moving. Stop them before you change their set-up');
const CHANGED = refuse('the robot was changed meanwhile. Try again');

/** Import and export. None of it moves a servo. Without the set-up, a file only adds. */
export function createFiles(context: Context, control: Control, robots: Robots) {
  const { clock, library, motion } = context;
  let isImporting = false;

  function plan(file: ReadFile, chosen: ImportChoices): Work<ImportPlan> {
    control.saveNow();
    return planImport(library, file, chosen, clock.wallMs());
  }

  /** `mayGoOn` is asked again before the last write, since a long save gives much time to happen in. */
  async function save(edit: () => void, mayGoOn = (): Result => DONE): Promise<Result> {
    let allowed = mayGoOn();
    if (!allowed.ok) return allowed;
    const saved = await library.saver.saveFirst(edit, () => (allowed = mayGoOn()).ok);
    if (!allowed.ok) return allowed;
    return saved.ok ? saved : refuse(`Could not save, so nothing was changed: ${saved.reason}`);
  }

  function adoptDevice(device: Device | null): void {
    if (!device) return;
    library.settings.updateStored(device.settings);
    library.remote.updateStored(device.remote);
  }

  function deviceEditsOf({ device, commands }: ImportPlan) {
    const before = device && deviceOf(library);
    return {
      apply(): void {
        library.savedCommands.put(...commands);
        adoptDevice(device);
      },
      revert(): void {
        library.savedCommands.remove(...commands);
        adoptDevice(before);
      },
    };
  }

  async function storeAsNew(planned: ImportPlan): Promise<Result<Undo>> {
    const arrival = robots.planArrival(planned.after);
    const device = deviceEditsOf(planned);
    const mayGoOn = (): Result => (planned.device && isAnythingMoving(context) ? MOVING : DONE);
    const saved = await save(() => {
      arrival.store();
      device.apply();
    }, mayGoOn);
    if (!saved.ok) return saved;
    const leave = arrival.open();
    return ok(() => {
      leave();
      return save(device.revert);
    });
  }

  async function storeInOpen(planned: ImportPlan, isStale: () => boolean): Promise<Result<Undo>> {
    const { before, after } = planned;
    const id = library.robots.openId();
    const device = deviceEditsOf(planned);
    const isHindered = (): boolean =>
      (planned.changesSetup || !!planned.device) && isAnythingMoving(context);
    const mayGoOn = (): Result => (isHindered() ? MOVING : DONE);
    const rewriting = (from: Robot, to: Robot, editDevice: () => void) => (): void => {
      // Only what has started during the very last write gets this far.
      if (isHindered()) motion.stop();
      library.robots.rewrite(id, from, to);
      editDevice();
    };

    const whole = check(WholeRobotSchema, after);
    if (!whole.ok) return refuse(`${whole.reason}. Import it as a new robot`);
    const saved = await save(rewriting(before, after, device.apply), () =>
      isStale() ? CHANGED : mayGoOn(),
    );
    return saved.ok ? ok(() => save(rewriting(after, before, device.revert), mayGoOn)) : saved;
  }

  async function store(file: ReadFile, chosen: ImportChoices): Promise<Result<Undo>> {
    const contents = (): unknown[] => [
      library.robots.openId(),
      ...PART_NAMES.map((name) => library[name].all()),
    ];
    const atFirst = contents();
    const planned = await runInSlices(clock, plan(file, chosen));
    return planned.asNewRobot
      ? storeAsNew(planned)
      : storeInOpen(planned, () => contents().some((now, index) => now !== atFirst[index]));
  }

  return {
    *preview(file: ReadFile, chosen: ImportChoices): Work<ImportPreview> {
      return yield* previewImport(yield* plan(file, chosen));
    },
    /** All or nothing. Gives its undo. */
    async import(file: ReadFile, chosen: ImportChoices): Promise<Result<Undo>> {
      if (isImporting) return refuse('another import is under way');
      isImporting = true;
      return store(file, chosen).finally(() => (isImporting = false));
    },
    export(request: ExportRequest) {
      control.saveNow();
      return exportFile(context, request);
    },
  };
}
