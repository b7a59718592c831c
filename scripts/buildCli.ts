import { buildSync } from 'esbuild';
import { prepareCliBuild } from './cliBuild';

buildSync(prepareCliBuild('dist'));
