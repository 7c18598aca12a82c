import {defineSecret, defineString} from 'firebase-functions/params';

const parameters = {
  bucketUrl: defineString('MEDIA_BUCKET_URL'),
  publicUrl: defineString('MEDIA_PUBLIC_URL'),
  region: defineString('MEDIA_REGION'),
  accessKeyId: defineString('MEDIA_ACCESS_KEY_ID'),
  gatewayDomain: defineString('SMS_GATEWAY_DOMAIN'),
  fromAddress: defineString('SMS_FROM_ADDRESS'),
  sosPageUrl: defineString('SOS_PAGE_URL'),
  turnUrls: defineString('TURN_URLS', {default: ''}),
};

export const secrets = {
  secretAccessKey: defineSecret('MEDIA_SECRET_ACCESS_KEY'),
  smtpUrl: defineSecret('SMTP_URL'),
  sosHashKey: defineSecret('SOS_HASH_KEY'),
  turnSharedSecret: defineSecret('TURN_SHARED_SECRET'),
};

const requireValue = parameter => {
  const value = parameter.value();
  if (!value) {
    throw new Error(`Deployment parameter ${parameter.name} is not set`);
  }
  return value;
};

const requireBaseUrl = parameter => requireValue(parameter).replace(/\/+$/, '');

/** Returns the deployment values. Throws with the name of a missing one. */
export const readConfig = () => ({
  objectStorage: {
    bucketUrl: requireBaseUrl(parameters.bucketUrl),
    publicUrl: requireBaseUrl(parameters.publicUrl),
    region: requireValue(parameters.region),
    accessKeyId: requireValue(parameters.accessKeyId),
    secretAccessKey: requireValue(secrets.secretAccessKey),
  },
  sms: {
    smtpUrl: requireValue(secrets.smtpUrl),
    gatewayDomain: requireValue(parameters.gatewayDomain),
    fromAddress: requireValue(parameters.fromAddress),
  },
  sos: {
    pageUrl: requireBaseUrl(parameters.sosPageUrl),
    hashKey: requireValue(secrets.sosHashKey),
  },
  turn: {
    urls: parameters.turnUrls
      .value()
      .split(/[\s,]+/)
      .filter(Boolean),
    sharedSecret: requireValue(secrets.turnSharedSecret),
  },
});
