import {assertIndexesDeclared} from './indexUsage.js';
import {ISOLATED_PROJECT_ID} from './isolatedProject.js';

// The functions log each failure that a test injects. console.log still prints.
for (const level of ['info', 'warn', 'error']) {
  console[level] = () => {};
}

afterAll(() => assertIndexesDeclared(ISOLATED_PROJECT_ID));
