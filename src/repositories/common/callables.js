import {httpsCallable} from 'firebase/functions';
import {DomainError} from '../../../functions/shared/errors';
import {awaitRequest} from './firebaseErrors';

export const createCallables = ({auth, functions}, userId) => {
  // Work that outlasts its session must not use the next account's ID token.
  const requireSessionUser = async () => {
    await auth.authStateReady();
    if (auth.currentUser?.uid !== userId) {
      throw new DomainError(
        'unauthenticated',
        `userId "${userId}" is not signed in`,
      );
    }
    return auth.currentUser;
  };

  const sendRequest = async (callable, data) => {
    await requireSessionUser();
    try {
      return await callable(data);
    } catch (error) {
      if (error.code !== 'functions/unauthenticated') {
        throw error;
      }
      // The SDK judges expiry by the phone's clock, which can be set back.
      await (await requireSessionUser()).getIdToken(true);
      return callable(data);
    }
  };

  /** Calls a Cloud Function of the `earshot` group. */
  const callFunction = async (functionName, data) => {
    const callable = httpsCallable(functions, `earshot-${functionName}`);
    return (await awaitRequest(sendRequest(callable, data))).data;
  };

  return {
    callFunction,
    /** Runs an operation that `functions/src/controllers` declares. */
    callOperation: (name, input = {}) =>
      // The SDK encodes undefined as null, whereas JSON omits the key.
      callFunction('api', {name, input: JSON.parse(JSON.stringify(input))}),
  };
};
