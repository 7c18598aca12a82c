import {MAX_CALL_PARTICIPANT_COUNT} from '../../../functions/shared/calls';

export default {
  'call-full': `This call is full. Up to ${MAX_CALL_PARTICIPANT_COUNT} people can take part.`,
  'call-in-progress': 'Hang up this call before you start another.',
  'connection-failed': 'The connection failed. Check your network.',
};
