import * as v from 'valibot';
import {getBackoffDelayMs} from '../utils/backoff';
import {ignoreError} from '../utils/promises';

const signalSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    type: v.picklist(['request', 'offer', 'answer']),
    offerId: v.nullable(v.string()),
    sdp: v.optional(v.string()),
    candidates: v.optional(v.array(v.unknown()), []),
  }),
);

/** Two users share one connection for all their channels. */
const getSignalId = (senderId, {scope, scopeId}) =>
  `${senderId}:${scope === 'channel' ? scope : scopeId}`;

/**
 * Routes the user's signal inbox to peers. A signal holds the sender's whole
 * negotiation state, so only the latest one matters.
 */
export const createSignaling = ({userId, repository}) => {
  const handlersBySignalId = new Map();
  let payloadsBySignalId = new Map();
  let unsubscribe = null;
  let retryTimer = null;
  let failureCount = 0;

  const deliverSignal = signalId => {
    const result = v.safeParse(signalSchema, payloadsBySignalId.get(signalId));
    if (result.success) {
      handlersBySignalId.get(signalId)?.(result.output);
    }
  };

  const handleSignals = signals => {
    const previousPayloads = payloadsBySignalId;
    failureCount = 0;
    payloadsBySignalId = new Map(signals.map(({id, payload}) => [id, payload]));
    signals
      .filter(({id, payload}) => payload !== previousPayloads.get(id))
      .forEach(({id}) => deliverSignal(id));
  };

  const startListening = () => {
    unsubscribe = repository.subscribeToSignals({
      onValue: handleSignals,
      onError: () => {
        failureCount += 1;
        retryTimer = setTimeout(
          startListening,
          getBackoffDelayMs(failureCount),
        );
      },
    });
  };

  const stopListening = () => {
    clearTimeout(retryTimer);
    unsubscribe?.();
  };

  /** getScope returns `{scope, scopeId}`: a channel, call or stream of both users. */
  const openRoute = ({remoteUserId, getScope, onSignal}) => {
    const incomingId = getSignalId(remoteUserId, getScope());
    const outgoingId = getSignalId(userId, getScope());
    let hasStoredSignal = false;
    handlersBySignalId.set(incomingId, onSignal);

    const clearSignal = () => {
      if (hasStoredSignal) {
        hasStoredSignal = false;
        // The server deletes a stale signal if this request fails.
        repository.deleteSignal(remoteUserId, outgoingId).catch(ignoreError);
      }
    };

    return {
      clearSignal,
      deliverStoredSignal: () => deliverSignal(incomingId),
      sendSignal: signal => {
        hasStoredSignal = true;
        return repository.writeSignal(remoteUserId, outgoingId, {
          ...getScope(),
          payload: JSON.stringify(signal),
        });
      },
      closeRoute: () => {
        handlersBySignalId.delete(incomingId);
        clearSignal();
      },
    };
  };

  return {startListening, stopListening, openRoute};
};
