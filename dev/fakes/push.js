import {createEmitter} from '../../src/utils/emitter.js';

/** Returns a PushService that records sends in memory and emits on demand. */
export const createFakePushService = () => {
  const messages = createEmitter();
  let sends = [];
  let isRegistered = false;

  const getSentPayloads = userId =>
    sends.filter(send => send.userId === userId).map(({payload}) => payload);

  return {
    register: () => {
      isRegistered = true;
      return () => {
        isRegistered = false;
      };
    },
    onMessage: messages.subscribe,
    send: async (userId, payload) => {
      const isNew = !getSentPayloads(userId).some(({id}) => id === payload.id);
      if (isNew) {
        sends.push({userId, payload});
      }
      return isNew;
    },
    retract: async (userId, id) => {
      sends = sends.filter(
        send => send.userId !== userId || send.payload.id !== id,
      );
    },
    getSentPayloads,
    emitMessage: message => isRegistered && messages.emit(message),
  };
};
