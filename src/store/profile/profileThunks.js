import {assertOnline, callOperation} from '../common/requestEndpoints';

const AVATAR_DIMENSION = 512;

export const pickAvatar =
  () =>
  async (dispatch, getState, {services}) => {
    const [photo] = await services.pickers.pickMedia({
      types: ['image'],
      maxCount: 1,
      maxDimension: AVATAR_DIMENSION,
    });
    return photo;
  };

/** avatar is a LocalFile, null to remove the avatar, or undefined to keep it. */
export const saveProfile =
  ({displayName, avatar}) =>
  async (dispatch, getState, {repositories}) => {
    assertOnline(getState());
    const avatarUrl = avatar && (await repositories.mediaStore.upload(avatar));
    await dispatch(callOperation('updateProfile', {displayName, avatarUrl}));
  };
