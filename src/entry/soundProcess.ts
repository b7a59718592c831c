import { serveSound } from '../platforms/node/sound/serveSound';

serveSound();
