import { copyFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { inConda } from '../../../scripts/programs';
import { cached, hashFiles, hashText } from './cache';
import { generateSpecs } from './generateSpecs';
import { filesIn, kotlinFiles, MAIN, read, run } from './project';

export const JVM_TESTS = 'test/android/kotlin';
const APP = `${MAIN}/java/app/servoterminal`;
const REACT_NATIVE = 'node_modules/react-native/ReactAndroid/src/main/java';

/** The Kotlin of libraries that the app's own calls. Their Java is found as it is needed. */
const LIBRARY_SOURCES = [
  ...['bridge', 'defaults', 'module/model', 'turbomodule/core/interfaces'],
  ...['BaseReactPackage.kt', 'ReactApplication.kt', 'ReactHost.kt', 'ReactPackage.kt'],
  ...['modules/core/DefaultHardwareBackBtnHandler.kt', 'modules/core/PermissionAwareActivity.kt'],
]
  .map((path) => `${REACT_NATIVE}/com/facebook/react/${path}`)
  .concat(filesIn('node_modules/react-native-screens/android/src', /FragmentFactory\.kt$/));

const keyOf = (paths: string[]) =>
  hashFiles([...paths, 'android/build.gradle', 'scripts/programs.js', __filename]);

function kotlinc(...args: string[]) {
  const [, version] = read('android/build.gradle').match(/kotlinVersion = "(\d+\.\d+)/);
  return run(...inConda('kotlinc'), '-language-version', version, '-api-version', version, ...args);
}

/** Compiles the Kotlin that needs only the JVM, and gives the words that run one class of its tests. */
export async function jvmCommand(mainClass: string) {
  const sources = [`${APP}/jvm`, JVM_TESTS].flatMap((folder) => filesIn(folder, /\.kt$/));
  const classes = await cached('kotlin-tests', keyOf(sources), async (folder) => {
    // The script runner knows where this installation keeps its jars.
    const home = await run(...inConda('kotlin'), '-e', 'System.getProperty("kotlin.home")');
    copyFileSync(join(home.trim(), 'lib/kotlin-test.jar'), `${folder}/test.jar`);
    await kotlinc('-cp', `${folder}/test.jar`, '-d', folder, ...sources);
  });
  const classPath = ['-cp', classes, '-cp', `${classes}/test.jar`];
  return [...inConda('kotlin'), ...classPath, `app.servoterminal.jvm.${mainClass}`];
}

export const runJvmTests = async (classNames: string[]) =>
  run(...(await jvmCommand('HarnessKt')), ...classNames);

/** Each call, but for one on another's result, which a mistake in the first would hide. */
export const CALLS = /(?<!(?:fun|class) [\w.]*|[@\w]|\)\??\.)\w+\(/g;

/** A copy, in a package of its own, that gives every call an argument which nothing takes. */
const withPlantedMistakes = (source: string) =>
  source.replace(/^package .*/m, 'package planted').replace(CALLS, '$&planted = 0, ');

/**
 * Has kotlinc check all of the app's Kotlin against the generated specs and React Native's sources.
 * It is given nothing of Android or the USB drivers, so their uses fail. `plantedErrors` are those
 * in copies of the files of `plantIn`.
 */
export async function typeErrors(plantIn: string[]) {
  const specs = await generateSpecs();
  const sources = kotlinFiles().filter((path) => !path.includes('withoutVendorDriver'));
  const key = hashText(keyOf(kotlinFiles()) + specs + plantIn);
  const folder = await cached('kotlin-types', key, async (into) => {
    const copies = plantIn.map((path, index) => {
      writeFileSync(`${into}/${index}.kt`, withPlantedMistakes(read(path)));
      return `${into}/${index}.kt`;
    });
    const output = await kotlinc(
      ...['-nowarn', '-d', into, `-Xjava-source-roots=${REACT_NATIVE},${specs}/java`],
      ...[...sources, ...copies, ...LIBRARY_SOURCES],
    ).catch((error) => {
      if (!error.message.includes("unresolved reference 'android'")) throw error;
      return error.message;
    });
    writeFileSync(`${into}/output`, output);
  });
  const errorsOf = (file: string, pathOf: (name: string) => string) =>
    [...read(`${folder}/output`).matchAll(RegExp(`^${file}:(\\d+):\\d+: error: (.*)`, 'gm'))].map(
      ([, name, line, message]) => ({ path: pathOf(name), line: Number(line), message }),
    );
  return {
    errors: errorsOf('(android/\\S+)', (path) => path),
    plantedErrors: errorsOf('\\S+/(\\d+).kt', (index) => plantIn[index]),
  };
}

/** Rejects with ktlint's findings, if it has any. */
export function lintKotlin() {
  const sources = [...kotlinFiles(), ...filesIn(JVM_TESTS, /\.kt$/)];
  return cached('ktlint', keyOf([...sources, '.editorconfig']), () =>
    run(...inConda('ktlint'), '--log-level=error', ...sources),
  );
}
