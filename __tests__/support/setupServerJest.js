import {ISOLATED_PROJECT_ID} from './backend.js';
import {assertIndexesDeclared} from './indexUsage.js';

afterAll(() => assertIndexesDeclared(ISOLATED_PROJECT_ID));
