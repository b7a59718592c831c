// kotlinc reports a class that it lacks once, and is then silent about all that follows from it. This
// follows those values through the source, by name. Where it is in doubt, it counts the line.
import { linesOf, type Line } from './kotlinLines';
import { captures } from './project';

type HasMissingClass = (code: string) => boolean;

const namesIn = (code: string): string[] => code.match(/[A-Za-z_]\w*/g) ?? [];
const textOf = ({ statement }: Line) => statement.map(({ code }) => code).join(' ');

const isClass = (line: Line) => /(?<!::)\b(class|object)\b/.test(textOf(line));

/** Any other block is a lambda, or an expression whose last line is its value. */
const opensPlainBlock = (line: Line) =>
  isClass(line) ||
  /^(\} |\w+ )*(fun|init|for|while|if|else|try|catch|finally)\b(?!.* = )/.test(textOf(line));

/** What an unchecked line declares, but for that whose stated type the compiler has. */
function unknownValuesOn({ code }: Line, hasMissingClass: HasMissingClass) {
  const inferred = captures(code, /(?:\bva[lr] |\bfor \(|\{ )([\w, ()]+?) (?:=|by|in|->)/g);
  const stated = [...code.matchAll(/(\w+): (?=(\(.*?\) -> \w+|\w+<.*>|[^,)=]+))/g)];
  return [
    ...inferred.flatMap(namesIn),
    ...stated.filter(([, , type]) => hasMissingClass(type)).map(([, name]) => name),
  ];
}

/** A function or class that takes, gives or extends a missing one, or whose result is inferred. */
function unknownFunctionsOn(line: Line, hasMissingClass: HasMissingClass) {
  const [, name, signature, body] =
    /(?<!override |::)\b(?:fun|class) (?:\w+\.)?(\w+)(.*?)( =| \{|$)/.exec(textOf(line)) ?? [];
  const isInferred = body === ' =' && signature.endsWith(')');
  return name && (isInferred || hasMissingClass(signature)) ? [name] : [];
}

/** Each line of code, and whether kotlinc, which reported `errors`, has checked all of it. */
export function judgeLines(
  sources: Record<string, string>,
  errors: { path: string; line: number; message: string }[],
) {
  const lines = Object.entries(sources).flatMap(([path, source]) => linesOf(path, source));
  const failed = new Set(errors.map(({ path, line }) => `${path}:${line}`));
  const missingClasses = new Set(
    errors.flatMap(({ message }) => captures(message, /^unresolved reference '([A-Z]\w*)'/g)),
  );
  const hasMissingClass = (code: string) => namesIn(code).some((name) => missingClasses.has(name));
  const unchecked = new Set<Line[]>();
  /** By file, since none of them is public. */
  const unknownValues = new Set<string>();
  const unknownFunctions = new Set<string>();

  const extendsMissingClass = (line: Line) =>
    isClass(line) && hasMissingClass(textOf(line).split(' : ')[1] ?? '');
  const isInUnchecked = ({ parent }: Line) =>
    parent && (unchecked.has(parent.statement) || isInUnchecked(parent));

  function isUnchecked(line: Line) {
    const { path, number, code, parent } = line;
    const called = captures(code, /(?<!fun )\b(\w+(?=\(| \{)|(?<=::)\w+)/g);
    return (
      failed.has(`${path}:${number}`) ||
      hasMissingClass(code) ||
      namesIn(code).some((name) => unknownValues.has(`${path}:${name}`)) ||
      called.some((name) => unknownFunctions.has(name)) ||
      (/\b(this|super)\b/.test(code) && isInUnchecked(line)) ||
      (code.startsWith('override ') && extendsMissingClass(parent)) ||
      (unchecked.has(parent?.statement) && !opensPlainBlock(parent))
    );
  }

  for (let size = -1; size < unchecked.size;) {
    size = unchecked.size;
    for (const line of lines) {
      if (isUnchecked(line)) unchecked.add(line.statement);
      if (!unchecked.has(line.statement)) continue;
      for (const name of unknownFunctionsOn(line, hasMissingClass)) unknownFunctions.add(name);
      for (const name of unknownValuesOn(line, hasMissingClass)) {
        unknownValues.add(`${line.path}:${name}`);
      }
    }
  }
  return lines.map(({ path, number, code, statement }) => ({
    path,
    number,
    code,
    isChecked: !unchecked.has(statement),
  }));
}
