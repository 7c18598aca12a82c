import {executeOperation} from '../../functions/src/controllers/executeOperation.js';
import {operations} from '../../functions/src/controllers/index.js';

/** Creates the Auth user that the test login `login` signs in to. */
const createAuthUser = ({auth}, login) =>
  auth.importUsers([
    {
      uid: `uid-${login}`,
      providerData: [{providerId: 'google.com', uid: login}],
    },
  ]);

/** Returns a client that runs operations as userId, in the current process. */
export const createClient = (context, userId) => {
  const call = (name, input = {}) =>
    executeOperation(context, operations, {userId, name, input});

  /** Uploads the Buffer body to the media store and returns its URL. */
  const upload = async (body, contentType) => {
    const {uploadUrl, headers, downloadUrl} = await call('createUpload', {
      contentType,
      sizeBytes: body.length,
    });
    const response = await fetch(uploadUrl, {method: 'PUT', headers, body});
    if (!response.ok) {
      throw new Error(`Upload returned status ${response.status}`);
    }
    return downloadUrl;
  };

  return {userId, call, upload};
};

/** Creates an account whose test login is its handle, and returns its client. */
export const createAccount = async (context, {handle, displayName, plan}) => {
  const client = createClient(context, `uid-${handle}`);
  await createAuthUser(context, handle);
  await client.call('createProfile', {handle, displayName});
  if (plan) {
    await context.db.doc(`users/${client.userId}`).update({plan});
  }
  return {...client, handle, displayName};
};
