import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';

const SHUTDOWN_TIMEOUT_MS = 15000;

export const INTERRUPTED_EXIT_CODE = 130;

export const ROOT_DIRECTORY = fileURLToPath(
  new URL('../../..', import.meta.url),
);

/** A set-up problem that is reported in one line, without a stack trace. */
export class SetupError extends Error {}

const cleanups = [];
let shutdown = null;

/** Registers cleanup to run at exit, in reverse order of registration. */
export const addCleanup = cleanup => cleanups.unshift(cleanup);

const exitScript = exitCode => {
  shutdown ??= (async () => {
    for (const cleanup of cleanups) {
      await cleanup();
    }
    process.exit(exitCode);
  })();
};

/**
 * Starts a child in its own process group, so that Ctrl-C reaches it once,
 * through the cleanup. The Firebase CLI abandons Java on a second SIGINT.
 */
export const startProcess = (command, args, options = {}) => {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
    ...options,
  });
  const exitCodePromise = once(child, 'exit').then(([code]) => code ?? 1);
  addCleanup(async () => {
    child.kill('SIGINT');
    const timer = setTimeout(
      () => process.kill(-child.pid, 'SIGKILL'),
      SHUTDOWN_TIMEOUT_MS,
    );
    await Promise.allSettled([exitCodePromise]);
    clearTimeout(timer);
  });
  return {child, exitCodePromise};
};

/** Runs the command that follows the script's name and returns its exit code. */
export const runCommandArguments = () => {
  const [command, ...args] = process.argv.slice(2);
  return startProcess(command, args).exitCodePromise;
};

/** Runs main, then every cleanup, and exits with the code that main returns. */
export const runScript = async main => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exitScript(INTERRUPTED_EXIT_CODE));
  }
  process.stdout.on('error', () => exitScript(1));
  try {
    exitScript(await main());
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    exitScript(1);
  }
};
