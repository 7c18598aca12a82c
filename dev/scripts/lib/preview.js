import path from 'node:path';
import {build, createServer, preview} from 'vite';
import {addCleanup, ROOT_DIRECTORY} from './processes.js';

const config = {
  configFile: path.join(ROOT_DIRECTORY, 'dev/preview/vite.config.js'),
  configLoader: 'native',
};

/** Serves the preview from source and reloads it on every change. */
export const startPreview = async () => {
  const server = await createServer(config);
  addCleanup(() => server.close());
  await server.listen();
};

/** Serves a production build of the preview, for tests and benchmarks. */
export const startBuiltPreview = async () => {
  await build(config);
  const server = await preview(config);
  addCleanup(() => server.close());
};
