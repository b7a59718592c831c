import { build } from 'esbuild';
import { prepareCliBuild } from './cliBuild';

void build(prepareCliBuild('dist'));
