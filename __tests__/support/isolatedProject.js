import {randomBytes} from 'node:crypto';

/** Differs per test file, because Jest gives each its own module registry. */
export const ISOLATED_PROJECT_ID = `demo-${randomBytes(6).toString('hex')}`;
