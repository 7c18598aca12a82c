export const HOST = '127.0.0.1';
export const PROJECT_ID = 'demo-earshot';

export const MEDIA_CREDENTIALS = {
  region: 'local',
  accessKeyId: 'development',
  secretAccessKey: 'development-secret',
};

export const DEV_CONFIG = {
  appVersion: '1.0.0',
  supportUrl: 'https://earshot.test/support',
  privacyUrl: 'https://earshot.test/privacy',
};

const BASE_PORTS = {
  smtp: 2525,
  smsInbox: 2526,
  turn: 3478,
  hub: 4400,
  logging: 4501,
  functions: 5001,
  preview: 5173,
  firestore: 8080,
  metro: 8081,
  auth: 9099,
  firestoreWebSocket: 9150,
  media: 9192,
  eventarc: 9293,
  tasks: 9494,
};

/** Returns every port, shifted by offset (the EARSHOT_PORT_OFFSET setting). */
export const getPorts = offset =>
  Object.fromEntries(
    Object.entries(BASE_PORTS).map(([name, port]) => [
      name,
      port + Number(offset ?? 0),
    ]),
  );

export const getFunctionUrl = (ports, functionName) =>
  `http://${HOST}:${ports.functions}/${PROJECT_ID}/us-central1/earshot-${functionName}`;
