import {PROJECT_ID} from '../../dev/environment.js';
import {assertIndexesDeclared} from './indexUsage.js';

export default () => assertIndexesDeclared(PROJECT_ID);
