import {emptySchema} from '../../shared/schemas.js';
import {getIceConfiguration} from '../domain/rtc/iceConfiguration.js';

export default {
  operations: {
    getIceConfiguration: {schema: emptySchema, handler: getIceConfiguration},
  },
};
