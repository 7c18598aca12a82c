import {httpsCallable} from 'firebase/functions';
import {awaitRequest} from './firebaseErrors';

export const createCallables = ({functions}) => {
  /** Calls a Cloud Function of the `earshot` group. */
  const callFunction = async (functionName, data) => {
    const callable = httpsCallable(functions, `earshot-${functionName}`);
    return (await awaitRequest(callable(data))).data;
  };

  return {
    callFunction,
    /** Runs an operation that `functions/src/controllers` declares. */
    callOperation: (name, input = {}) =>
      // The SDK encodes undefined as null, whereas JSON omits the key.
      callFunction('api', {name, input: JSON.parse(JSON.stringify(input))}),
  };
};
