import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import fs from 'node:fs';
import {connect} from 'node:net';
import os from 'node:os';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {HOST} from '../../environment.js';
import {ports} from './backend.js';
import {requireProgram} from './prerequisites.js';
import {addCleanup, SetupError, startProcess} from './processes.js';

const POLL_INTERVAL_MS = 100;

const isListening = port => {
  const socket = connect(port, HOST);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
};

/**
 * Directs the functions of a later startBackend to a coturn on loopback, and
 * returns the function that starts that coturn.
 */
export const configureRelay = () => {
  const programPath = requireProgram(['turnserver'], 'Install coturn.');
  const sharedSecret = randomBytes(16).toString('hex');
  process.env.EARSHOT_TURN_URL = `turn:${HOST}:${ports.turn}?transport=udp`;
  process.env.EARSHOT_TURN_SECRET = sharedSecret;

  return async () => {
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'earshot-turn-'));
    addCleanup(() => fs.rmSync(directory, {recursive: true, force: true}));
    const {child} = startProcess(
      programPath,
      [
        '-n',
        `--listening-ip=${HOST}`,
        `--relay-ip=${HOST}`,
        `--listening-port=${ports.turn}`,
        '--realm=earshot.test',
        '--use-auth-secret',
        `--static-auth-secret=${sharedSecret}`,
        '--allow-loopback-peers',
        '--denied-peer-ip=0.0.0.0-255.255.255.255',
        `--allowed-peer-ip=${HOST}`,
        '--no-tls',
        '--no-dtls',
        '--no-cli',
        '--log-file=stdout',
        `--pidfile=${path.join(directory, 'pid')}`,
        `--db=${path.join(directory, 'db')}`,
      ],
      {stdio: 'ignore'},
    );
    while (!(await isListening(ports.turn))) {
      if (child.exitCode !== null || child.signalCode !== null) {
        throw new SetupError(`turnserver exited with code ${child.exitCode}.`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  };
};
