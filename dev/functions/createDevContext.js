import {getApps, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {createImageClassifier} from '../../functions/src/gateways/imageClassifier.js';
import {createObjectStorage} from '../../functions/src/gateways/objectStorage.js';
import {createPushGateway} from '../../functions/src/gateways/push.js';
import {createSmsGateway} from '../../functions/src/gateways/sms.js';
import {createTurnGateway} from '../../functions/src/gateways/turn.js';
import {
  getFunctionUrl,
  getPorts,
  HOST,
  MEDIA_CREDENTIALS,
  PROJECT_ID,
} from '../environment.js';
import {fakeReceiptVerifier} from '../fakes/receiptVerifier.js';

const getAdminApp = projectId =>
  getApps().find(app => app.name === projectId) ??
  initializeApp(
    {projectId, serviceAccountId: `dev@${projectId}.iam.gserviceaccount.com`},
    projectId,
  );

const createDevTurnGateway = ({EARSHOT_TURN_URL, EARSHOT_TURN_SECRET}) =>
  EARSHOT_TURN_URL
    ? createTurnGateway({
        urls: [EARSHOT_TURN_URL],
        sharedSecret: EARSHOT_TURN_SECRET,
      })
    : {strangerTransportPolicy: 'all', getIceServers: () => []};

/** Returns the use-case context for the emulators and the local servers. */
export const createDevContext = (projectId = PROJECT_ID) => {
  const ports = getPorts(process.env.EARSHOT_PORT_OFFSET);
  const app = getAdminApp(projectId);
  const db = getFirestore(app);
  const clock = {now: Date.now};
  const bucketUrl = `http://${HOST}:${ports.media}/media`;
  return {
    db,
    clock,
    auth: getAuth(app),
    imageClassifier: createImageClassifier(),
    objectStorage: createObjectStorage({
      ...MEDIA_CREDENTIALS,
      bucketUrl,
      publicUrl: bucketUrl,
    }),
    push: createPushGateway({db, clock}),
    receiptVerifier: fakeReceiptVerifier,
    sms: createSmsGateway({
      smtpUrl: `smtp://${HOST}:${ports.smtp}`,
      gatewayDomain: 'sms.test',
      fromAddress: 'alerts@earshot.test',
    }),
    turn: createDevTurnGateway(process.env),
    sosConfig: {
      pageUrl: getFunctionUrl(ports, 'sosPage'),
      hashKey: 'development-hash-key',
    },
  };
};
