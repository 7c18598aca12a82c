/** Returns the unsigned Google credential that the Auth emulator accepts. */
export const createTestCredential = login => ({
  providerId: 'google.com',
  idToken: JSON.stringify({sub: login}),
});

/** Returns a sign-in service that authenticates as the result of getLogin. */
export const createTestSignIn = getLogin => ({
  providerName: 'Google',
  getCredential: async () => {
    const login = await getLogin();
    return login && createTestCredential(login);
  },
  signOut: async () => {},
});
