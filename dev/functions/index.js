import {createFunctions} from '../../functions/src/createFunctions.js';
import {createDevContext} from './createDevContext.js';

export const earshot = createFunctions(createDevContext);
