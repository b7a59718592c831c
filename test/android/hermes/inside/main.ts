import { exchange } from './link';
import { createPhone } from './phone';
import { pass, runTask } from './thread';

const phone = createPhone();

/** Reads, sets or calls the member of the phone at `path`. */
function obey({ path, args, assigned }) {
  const owner = path.slice(0, -1).reduce((object, key) => object[key], phone);
  const key = path.at(-1);
  if (!(key in owner)) throw new Error(`The phone has no ${path.join('.')}`);
  if (assigned) return void (owner[key] = assigned[0]);
  return args ? owner[key](...args) : owner[key];
}

async function serve() {
  let outcome = {};
  for (;;) {
    const { faults, logs } = phone;
    const order = exchange({ ...outcome, faults: faults.splice(0), logs: logs.splice(0) });
    outcome = {};
    if (order.path) {
      await runTask(() => {
        try {
          outcome = { value: obey(order) };
        } catch (error) {
          faults.push(error.stack);
        }
      });
    }
    await pass(order.passMs ?? 0);
  }
}

serve().catch((error) => exchange({ faults: [error.stack], logs: [] }));
