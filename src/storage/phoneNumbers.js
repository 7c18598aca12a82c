const getSecretName = userId => `sos-phone-numbers.${userId}`;

/** Returns the numbers entered on this phone by contact id, `{}` if unreadable. */
export const readPhoneNumbers = async ({services, userId}) => {
  try {
    const json = await services.keychain.getSecret(getSecretName(userId));
    return {...JSON.parse(json)};
  } catch {
    return {};
  }
};

/** An undefined phoneNumber removes the entry of contactId. */
export const writePhoneNumber = async (extra, contactId, phoneNumber) =>
  extra.services.keychain.setSecret(
    getSecretName(extra.userId),
    JSON.stringify({
      ...(await readPhoneNumbers(extra)),
      [contactId]: phoneNumber,
    }),
  );

export const removePhoneNumbers = ({services, userId}) =>
  services.keychain.removeSecret(getSecretName(userId));
