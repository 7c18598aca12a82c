import {serverTimestamp} from 'firebase/firestore';

/** Writes a well-formed signal with a rules client, and returns the outcome. */
export const writeSignal = (client, {senderId, recipientId, scope, scopeId}) =>
  client.setDocument(`users/${recipientId}/signals/${senderId}:${scopeId}`, {
    senderId,
    scope,
    scopeId,
    payload: '{}',
    updatedAt: serverTimestamp(),
  });
