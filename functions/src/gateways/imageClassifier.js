const MODEL_INPUT_SIZE = 224;
const BLURRED_IMAGE_SIZE = 32;
const BLUR_SIGMA = 3;
const MAX_PIXEL_COUNT = 4096 * 4096;

// These libraries load on first use, so that only the functions that need them
// pay for their memory and start-up time.
const loadModel = async () => {
  const tf = await import('@tensorflow/tfjs');
  await import('@tensorflow/tfjs-backend-wasm');
  const {load} = await import('nsfwjs/core');
  const {MobileNetV2MidModel} = await import('nsfwjs/models/mobilenet_v2_mid');
  await tf.setBackend('wasm');
  const model = await load(MobileNetV2MidModel.name, {
    modelDefinitions: [MobileNetV2MidModel],
  });
  return {tf, model};
};

const resizeImage = async (image, size) => {
  const {default: sharp} = await import('sharp');
  return sharp(image, {autoOrient: true, limitInputPixels: MAX_PIXEL_COUNT})
    .flatten()
    .toColorspace('srgb')
    .resize(size, size, {fit: 'fill'});
};

/** Both methods take an encoded image as a Buffer. */
export const createImageClassifier = () => {
  let modelPromise = null;

  const getModel = () =>
    (modelPromise ??= loadModel().catch(error => {
      modelPromise = null;
      throw error;
    }));

  return {
    /** Returns the probabilities `{drawing, hentai, neutral, porn, sexy}`. */
    classifyImage: async image => {
      const resizedImage = await resizeImage(image, MODEL_INPUT_SIZE);
      const pixels = Int32Array.from(await resizedImage.raw().toBuffer());
      const {tf, model} = await getModel();
      const input = tf.tensor3d(pixels, [
        MODEL_INPUT_SIZE,
        MODEL_INPUT_SIZE,
        3,
      ]);
      const predictions = await model
        .classify(input)
        .finally(() => input.dispose());
      return Object.fromEntries(
        predictions.map(({className, probability}) => [
          className.toLowerCase(),
          probability,
        ]),
      );
    },

    /** Returns a data URI that keeps the colors of image and no detail. */
    createBlurredUri: async image => {
      const resizedImage = await resizeImage(image, BLURRED_IMAGE_SIZE);
      const jpeg = await resizedImage
        .blur(BLUR_SIGMA)
        .jpeg({quality: 92, chromaSubsampling: '4:4:4'})
        .toBuffer();
      return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
    },
  };
};
