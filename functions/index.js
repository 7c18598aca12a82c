import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {setGlobalOptions} from 'firebase-functions/options';
import {createFunctions} from './src/createFunctions.js';
import {createImageClassifier} from './src/gateways/imageClassifier.js';
import {createObjectStorage} from './src/gateways/objectStorage.js';
import {createPushGateway} from './src/gateways/push.js';
import {rejectingReceiptVerifier} from './src/gateways/receiptVerifier.js';
import {createSmsGateway} from './src/gateways/sms.js';
import {createTurnGateway} from './src/gateways/turn.js';
import {readConfig, secrets} from './src/config.js';

setGlobalOptions({secrets: Object.values(secrets)});

export const earshot = createFunctions(() => {
  const config = readConfig();
  const app = initializeApp();
  const db = getFirestore(app);
  const clock = {now: Date.now};
  return {
    db,
    clock,
    auth: getAuth(app),
    imageClassifier: createImageClassifier(),
    objectStorage: createObjectStorage(config.objectStorage),
    push: createPushGateway({db, clock}),
    receiptVerifier: rejectingReceiptVerifier,
    sms: createSmsGateway(config.sms),
    turn: createTurnGateway(config.turn),
    sosConfig: config.sos,
  };
});
