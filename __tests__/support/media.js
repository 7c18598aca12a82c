import sharp from 'sharp';

export const createPhotoFile = async () => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: await sharp({
    create: {width: 64, height: 48, channels: 3, background: 'teal'},
  })
    .jpeg()
    .toBuffer(),
});

/** Presses the button buttonName and answers its picker with files. */
export const pickFiles = async (phone, buttonName, files) => {
  const chooserPromise = phone.page.waitForEvent('filechooser');
  await phone.getButton(buttonName).click();
  await (await chooserPromise).setFiles(files);
};
