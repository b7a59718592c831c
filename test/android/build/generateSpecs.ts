import { cached, hashFiles } from './cache';
import { filesIn, read, runNode } from './project';

export const { codegenConfig } = JSON.parse(read('package.json'));

/** The two commands that Gradle runs. `react-native codegen` ignores the Java package name. */
async function generateInto(folder: string) {
  const schemaPath = `${folder}/schema.json`;
  await runNode(
    '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    ...['--platform', 'android', schemaPath, codegenConfig.jsSrcsDir],
  );
  await runNode(
    'react-native/scripts/generate-specs-cli.js',
    ...['--platform', 'android', '--schemaPath', schemaPath, '--outputDir', folder],
    ...['--libraryName', codegenConfig.name, '--libraryType', codegenConfig.type],
    ...['--javaPackageName', codegenConfig.android.javaPackageName],
  );
}

/** The folder of `schema.json` and `java/`, which React Native makes from the TurboModule specs. */
export function generateSpecs() {
  const specs = filesIn(codegenConfig.jsSrcsDir, /\.ts$/);
  return cached('specs', hashFiles([...specs, 'package.json', __filename]), generateInto);
}
