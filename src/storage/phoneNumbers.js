import * as v from 'valibot';

const numbersSchema = v.fallback(
  v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.string())),
  {},
);

const getSecretName = userId => `sos-phone-numbers.${userId}`;

const loadPhoneNumbers = async ({services, userId}) =>
  v.parse(
    numbersSchema,
    await services.keychain.getSecret(getSecretName(userId)),
  );

/** Returns the numbers entered on this phone by contact id, `{}` if unreadable. */
export const readPhoneNumbers = extra =>
  loadPhoneNumbers(extra).catch(() => ({}));

/**
 * An undefined phoneNumber removes the entry of contactId. Rejects if the
 * keychain is unavailable, since a write would then erase the other numbers.
 */
export const writePhoneNumber = async (extra, contactId, phoneNumber) =>
  extra.services.keychain.setSecret(
    getSecretName(extra.userId),
    JSON.stringify({
      ...(await loadPhoneNumbers(extra)),
      [contactId]: phoneNumber,
    }),
  );

export const removePhoneNumbers = ({services, userId}) =>
  services.keychain.removeSecret(getSecretName(userId));
