import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {createServer} from 'node:net';
import path from 'node:path';
import {HOST} from '../../environment.js';
import {SetupError} from './processes.js';

/** Returns the path of the first of programNames that is on PATH. */
export const requireProgram = (programNames, advice) => {
  const programPath = programNames
    .flatMap(name =>
      process.env.PATH.split(path.delimiter).map(directory =>
        path.join(directory, name),
      ),
    )
    .find(existsSync);
  if (!programPath) {
    throw new SetupError(`${programNames[0]} is not on PATH. ${advice}`);
  }
  return programPath;
};

export const requireChromium = () =>
  process.env.CHROMIUM_PATH ??
  requireProgram(
    ['chromium', 'chromium-browser', 'google-chrome'],
    'Install Chromium or set CHROMIUM_PATH.',
  );

export const requireFreePorts = async portsByName => {
  for (const [name, port] of Object.entries(portsByName)) {
    const server = createServer();
    try {
      await once(server.listen(port, HOST), 'listening');
    } catch (error) {
      throw new SetupError(
        `Port ${port} (${name}) is unavailable: ${error.code}. Free it, or shift all ports with EARSHOT_PORT_OFFSET=10.`,
      );
    }
    await once(server.close(), 'close');
  }
};
