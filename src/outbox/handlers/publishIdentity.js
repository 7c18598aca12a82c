/** Publishes the first identity of a user, or copies it to chats that lack it. */
export const createPublishIdentityHandler = ({repositories}) => ({
  maxAttemptCount: Infinity,

  runJob: async ({identityKey}) => {
    try {
      await repositories.callOperation('publishIdentity', {
        identityKey,
        previousIdentityKey: null,
      });
    } catch (error) {
      // Another phone published first, which the identity listener reports.
      if (error.code !== 'identity-conflict') {
        throw error;
      }
    }
  },
});
