import type * as v from 'valibot';
import { MAX_STEPS, StepSchema, TOO_MANY_STEPS } from '../model/sequences/sequence';
import { StepList, StepListSchema } from '../model/sequences/stepList';
import { StepListBuilder } from '../model/sequences/stepListBuilder';
import { PagedList, type PagedListSchema } from '../support/pagedList';
import type { Work } from '../support/work';
import { checkJson, longList } from './faults';

// Steps are written one by one, for people to read. Any other paged list is written as its pages.

const StepsSchema = longList(MAX_STEPS, TOO_MANY_STEPS);

function* readSteps(json: unknown, path: unknown[]): Work<StepList> {
  const steps = new StepListBuilder();
  for (const step of checkJson(StepsSchema, json, ...path)) {
    yield steps.add(checkJson(StepSchema, step, ...path, steps.length));
  }
  return steps.finish();
}

function* readPages(
  { page, join }: PagedListSchema,
  json: unknown[],
  path: unknown[],
): Work<unknown> {
  const pages = [];
  for (const [index, columns] of json.entries()) {
    pages.push(checkJson(page, columns, ...path, index));
    yield;
  }
  return join(pages);
}

/** Where Valibot's objects, arrays, records and optionals keep the schemas within them. */
interface Nesting extends v.GenericSchema {
  entries?: Record<string, Nesting>;
  item?: Nesting;
  value?: Nesting;
  wrapped?: Nesting;
}

/** Puts each paged list that the schema expects in the place of its JSON, which leaves little to check. */
export function* readLongLists(
  schema: Nesting,
  json: unknown,
  path: unknown[] = [],
): Work<unknown> {
  if (typeof json !== 'object' || json === null || json instanceof PagedList) return json;
  if (schema.wrapped) return yield* readLongLists(schema.wrapped, json, path);
  if (schema === StepListSchema) return yield* readSteps(json, path);
  if ('page' in schema && Array.isArray(json))
    return yield* readPages(schema as PagedListSchema, json, path);

  const parts = json as Record<string, unknown>;
  const each = schema.item ?? schema.value;
  const keys =
    each && Array.isArray(json) ? json.keys() : Object.keys(each ? json : (schema.entries ?? {}));
  for (const key of keys) {
    if (key in parts)
      parts[key] = yield* readLongLists(each ?? schema.entries![key]!, parts[key], [...path, key]);
    yield;
  }
  return json;
}

function* writeList<Item>(
  items: Iterable<Item>,
  write: (item: Item) => Iterable<string>,
): Iterable<string> {
  let before = '[';
  for (const item of items) {
    for (const text of write(item)) {
      yield before + text;
      before = '';
    }
    before = ',';
  }
  yield before === '[' ? '[]' : ']';
}

/** In texts of a step or a page at most. */
export function* writeJson(value: unknown): Generator<string> {
  if (value instanceof StepList) yield* writeList(value, (step) => [JSON.stringify(step)]);
  else if (value instanceof PagedList)
    yield* writeList(value.pages, ({ columns }) => [JSON.stringify(columns)]);
  else if (Array.isArray(value)) yield* writeList(value, writeJson);
  else if (typeof value !== 'object' || value === null) yield JSON.stringify(value);
  else {
    const fields = Object.entries(value).filter(([, field]) => field !== undefined);
    yield '{';
    for (const [index, [key, field]] of fields.entries()) {
      yield `${index > 0 ? ',' : ''}${JSON.stringify(key)}:`;
      yield* writeJson(field);
    }
    yield '}';
  }
}
