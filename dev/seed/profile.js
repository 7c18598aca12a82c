import {createDemoPicture} from './pictures.js';

const AVATAR_SCENES_BY_USER = {
  jonas: 'mountains',
  priya: 'stage',
  theo: 'city',
};

export const seedAvatars = async (context, users) => {
  for (const [name, scene] of Object.entries(AVATAR_SCENES_BY_USER)) {
    const {displayName, call, upload} = users[name];
    const {body, contentType} = await createDemoPicture({
      scene,
      width: 256,
      height: 256,
    });
    await call('updateProfile', {
      displayName,
      avatarUrl: await upload(body, contentType),
    });
  }
};
