import { createNodeStorage } from '../platforms/node/storage';
import { serveStorage } from '../platforms/node/storageThread';

serveStorage(createNodeStorage);
