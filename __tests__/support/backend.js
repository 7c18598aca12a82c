import {randomBytes} from 'node:crypto';
import {
  getFunctionUrl,
  getPorts,
  HOST,
  PROJECT_ID,
} from '../../dev/environment.js';
import {createFakeClock} from '../../dev/fakes/clock.js';
import {createTestCredential} from '../../dev/fakes/testLogins.js';
import {createDevContext} from '../../dev/functions/createDevContext.js';
import {createAccount} from '../../dev/seed/accounts.js';
import {
  readDocument,
  readQuery,
} from '../../functions/src/domain/common/documents.js';
import {ISOLATED_PROJECT_ID} from './isolatedProject.js';

export const ports = getPorts(process.env.EARSHOT_PORT_OFFSET);

export const createUniqueId = () => randomBytes(6).toString('hex');

/**
 * Returns helpers that run operations in this process, against the emulators,
 * with a settable clock. A test can replace a gateway on `context`. Triggers and
 * callables exist only in the default project.
 */
export const createBackend = projectId => {
  const context = {...createDevContext(projectId), clock: createFakeClock()};
  const {db, clock} = context;
  return {
    context,
    db,
    clock,
    /** Returns `{userId, handle, displayName, call, upload}`. */
    createUser: ({displayName = 'Test User', ...profile} = {}) => {
      const name = displayName.match(/[a-z]{1,10}/i)?.[0] ?? 'user';
      const handle = `${name.toLowerCase()}_${createUniqueId().slice(0, 8)}`;
      return createAccount(context, {handle, displayName, ...profile});
    },
    readDocument: path => readDocument(db.doc(path)),
    readCollection: path => readQuery(db.collection(path)),
  };
};

/** Like createBackend, in a project that only the calling test file uses. */
export const createIsolatedBackend = () => createBackend(ISOLATED_PROJECT_ID);

/** Deletes every document of the default project. */
export const clearFirestore = async () => {
  const {ok, status} = await fetch(
    `http://${HOST}:${ports.firestore}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`,
    {method: 'DELETE'},
  );
  if (!ok) {
    throw new Error(`Clearing Firestore failed with status ${status}`);
  }
};

export const fetchSmsMessages = async phoneNumber => {
  const response = await fetch(`http://${HOST}:${ports.smsInbox}`);
  return (await response.json()).filter(
    message => message.phoneNumber === phoneNumber,
  );
};

const postJson = async (url, body, headers) => {
  const response = await fetch(url, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', ...headers},
    body: JSON.stringify(body),
  });
  return response.json();
};

export const fetchIdToken = async ({handle}) => {
  const {providerId, idToken} = createTestCredential(handle);
  const account = await postJson(
    `http://${HOST}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithIdp?key=development`,
    {
      requestUri: `http://${HOST}`,
      postBody: `${new URLSearchParams({providerId, id_token: idToken})}`,
    },
  );
  return account.idToken;
};

/** Calls the Functions emulator, and returns `{result}` or `{error}`. */
export const callOverHttp = (functionName, data, idToken) =>
  postJson(
    getFunctionUrl(ports, functionName),
    {data},
    idToken && {Authorization: `Bearer ${idToken}`},
  );
