import { basename, join } from 'node:path';
import { createPhone } from '../phone';
import { codegenConfig, generateSpecs } from './generateSpecs';
import { captures, filesIn, MAIN, read, SLOW_MS } from './project';

const MODULES = `${MAIN}/java/app/servoterminal/modules`;
const names = filesIn(codegenConfig.jsSrcsDir, /^Native.*\.ts$/).map((one) => basename(one, '.ts'));
let folder, schemaPath;

const KOTLIN_TYPES = { double: 'Double', boolean: 'Boolean', void: 'Unit' };
const kotlinType = (javaType: string) =>
  javaType.startsWith('@Nullable ')
    ? `${javaType.split(' ')[1]}?`
    : (KOTLIN_TYPES[javaType] ?? javaType);
const splitList = (list: string) => captures(list, /\s*([^,]*[^,\s])/g);

function abstractMethods(java: string) {
  return [...java.matchAll(/public abstract ([^(\n]+) (\w+)\((.*)\);/g)].map(
    ([, returned, name, list]) => {
      const types = splitList(list).map((one) => kotlinType(one.replace(/ \w+$/, '')));
      return `${name}(${types.join(', ')}): ${kotlinType(returned)}`;
    },
  );
}

/** Those of the class itself, which are indented once. With `=` and no type, the type is unknown. */
function overrides(kotlin: string) {
  return [...kotlin.matchAll(/^ {4}override fun (\w+)\(([^)]*)\)(?:: (\S+))? ([={])/gm)].map(
    ([, name, list, returned, body]) => {
      const types = splitList(list).map((one) => one.split(': ')[1]);
      return `${name}(${types.join(', ')}): ${returned ?? (body === '{' ? 'Unit' : 'inferred')}`;
    },
  );
}

/** The names of all fields of all objects in a part of the schema. */
function fieldsIn(node): string[] {
  if (typeof node !== 'object' || node === null) return [];
  const own = node.type === 'ObjectTypeAnnotation' ? node.properties.map(({ name }) => name) : [];
  return [...own, ...Object.values(node).flatMap(fieldsIn)];
}

const distinct = (items: string[]) => [...new Set(items)].sort();

beforeAll(async () => {
  folder = await generateSpecs();
  schemaPath = join(folder, 'schema.json');
}, SLOW_MS);

describe.each(names)('%s', (name) => {
  const className = `${name.replace('Native', '')}Module`;
  const kotlin = read(`${MODULES}/${className}.kt`);
  const { javaPackageName } = codegenConfig.android;
  const java = () => read(join(folder, 'java', ...javaPackageName.split('.'), `${name}Spec.java`));
  const schema = () => JSON.parse(read(schemaPath)).modules[name];

  it('has a Kotlin override with matching types for each generated method, and no others', () => {
    expect(kotlin).toContain(`import ${javaPackageName}.${name}Spec\n`);
    expect(kotlin).toMatch(new RegExp(`\\) :\\s+${name}Spec\\(context\\)`));
    expect(abstractMethods(java())).toHaveLength(schema().spec.methods.length);
    const own = overrides(kotlin).filter((one) => one !== 'invalidate(): Unit');
    expect(own.sort()).toEqual(abstractMethods(java()).sort());
  });

  it('emits each generated event, always through the gate, and no others', () => {
    const generated = distinct(captures(java(), /void (emitOn\w+)/g));
    expect(distinct(captures(kotlin, /gate\.pass \{ (emitOn\w+)/g))).toEqual(generated);
    expect(kotlin).not.toMatch(/(?<!gate\.pass \{ )emitOn/);
  });

  it('spells the fields of objects as the spec does', () => {
    const used = captures(kotlin, /\b(?:put|get)(?:String|Int|Double|Boolean|Map|Array)\("(\w+)"/g);
    expect(distinct(used)).toEqual(distinct(fieldsIn(schema())));
  });

  it('is registered in the package', () => {
    const registry = read(`${MODULES}/TerminalPackage.kt`);
    expect(registry).toContain(`${name}Spec.NAME,`);
    expect(registry).toContain(`${name}Spec.NAME -> ${className}(`);
  });

  it('has a script in the tests with the same members', () => {
    const { methods, eventEmitters } = schema().spec;
    const members = [...methods, ...eventEmitters].map((member) => member.name);
    expect(distinct(Object.keys(createPhone().modules[name]))).toEqual(distinct(members));
  });
});

it('keeps writing, reading and timing off the thread that saves use', () => {
  const { modules } = JSON.parse(read(schemaPath));
  for (const call of [
    'Alarm.arm',
    'UsbSerial.write',
    'UsbSerial.read',
    'Udp.send',
    'Udp.receive',
  ]) {
    const [module, name] = call.split('.');
    const method = modules[`Native${module}`].spec.methods.find((one) => one.name === name);
    expect(method.typeAnnotation.returnTypeAnnotation.type).not.toMatch(/Void|Promise/);
  }
});
