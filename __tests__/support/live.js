import {HOUR_MS} from '../../functions/shared/time.js';
import {createUniqueId} from './backend.js';

/** Creates a user who has accepted the community rules. */
export const createStreamUser = async (backend, profile) => {
  const user = await backend.createUser(profile);
  await user.call('acceptCommunityRules');
  return user;
};

const DEFAULT_DETAILS = {title: 'Sound check', audience: 'public'};

/** Returns the id of a stream that is live, without a phone that sends it. */
export const startStream = async (host, {location, ...details} = {}) => {
  const streamId = createUniqueId();
  await host.call('startStream', {
    streamId,
    location,
    details: {...DEFAULT_DETAILS, ...details},
  });
  return streamId;
};

/** Returns the input of the operation, which `updateStream` accepts too. */
export const scheduleStream = async (host, fields) => {
  const input = {
    ...DEFAULT_DETAILS,
    streamId: createUniqueId(),
    scheduledAt: Date.now() + HOUR_MS,
    reminder: true,
    ...fields,
  };
  await host.call('scheduleStream', input);
  return input;
};

/** Joins streamId with viewerCount new users, and returns them. */
export const addViewers = async (backend, streamId, viewerCount) => {
  const viewers = await Promise.all(
    Array.from({length: viewerCount}, () => createStreamUser(backend)),
  );
  for (const viewer of viewers) {
    await viewer.call('joinStream', {streamId});
  }
  return viewers;
};
