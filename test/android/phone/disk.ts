import { scriptDatabase } from './database';
import { scriptFiles } from './files';

/** The native modules that keep things. Each of their methods answers with a promise. */
export function scriptDisk(dataFolder: string) {
  const { files, module, picker, share } = scriptFiles();
  const { databasePath, bridge, check } = scriptDatabase(dataFolder);
  return {
    files,
    dataFolder,
    databasePath,
    modules: {
      NativeDatabaseCheck: check,
      NativeFiles: module,
      RNDocumentPicker: picker,
      RNShare: share,
      WMDatabaseBridge: bridge,
    },
  };
}
