import { closest } from 'fastest-levenshtein';
import { NAME_LENGTH, nameKey } from '../../../../model/names';
import { ok, refuse, type Result } from '../../../../support/result';

/** An OSC address, a ROS joint and a Python argument cannot hold a space. */
const withoutGaps = (name: string): string => nameKey(name).replace(/[ _-]/g, '');

/** A script can paste it into its next request. */
export const quotedForRequest = (name: string): string =>
  JSON.stringify(name.slice(0, NAME_LENGTH));

/** As a request would give it. */
export const spellName = (name: string): string =>
  /[\s"=]/.test(name) ? quotedForRequest(name) : name;

/** Those that fit by the strictest spelling by which any does. */
export function fitting<Item extends { name: string }>(
  items: readonly Item[],
  typed: string,
): Item[] {
  function fitBy(spell: (name: string) => string, among: readonly Item[]): Item[] {
    const wanted = spell(typed);
    return among.filter(({ name }) => spell(name) === wanted);
  }
  const exact = items.filter(({ name }) => name === typed);
  if (exact.length > 0) return exact;
  const loose = fitBy(withoutGaps, items);
  const close = fitBy(nameKey, loose);
  return close.length > 0 ? close : loose;
}

/** A name that fits two things is refused. One that fits none is refused with the nearest. */
export function findNamed<Item extends { name: string }>(
  noun: string,
  items: readonly Item[],
  typed: string,
): Result<Item> {
  const [found, other] = fitting(items, typed);
  if (other) return refuse(`${quotedForRequest(typed)} fits more than one ${noun}: rename one`);
  if (found) return ok(found);
  const unknown = `no ${noun} is named ${quotedForRequest(typed)}`;
  if (items.length === 0) return refuse(unknown);
  const spellings = items.map(({ name }) => withoutGaps(name));
  const nearest = closest(withoutGaps(typed.slice(0, NAME_LENGTH)), spellings);
  return refuse(
    `${unknown}: did you mean ${quotedForRequest(items[spellings.indexOf(nearest)]!.name)}?`,
  );
}
