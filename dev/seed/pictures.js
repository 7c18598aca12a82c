import fs from 'node:fs';
import sharp from 'sharp';

// Each palette lists the sky from top to horizon, the sun, and the ground from
// far to near.
const PALETTES = [
  ['#2f4b8f', '#b9849a', '#f9c08a', '#fff0cf', '#7a6a96', '#1c2444'],
  ['#1c7ed6', '#74c0fc', '#e3f6ff', '#fffbe6', '#6aa9a0', '#14452f'],
  ['#1a1040', '#7b2d8b', '#ff7a59', '#ffd98a', '#6b2a70', '#140b2b'],
  ['#0b7285', '#63c5c0', '#fdf0c4', '#ffffff', '#4d9aa3', '#0a3140'],
  ['#c2410c', '#f59e42', '#ffe3a3', '#fff8e1', '#c96f3b', '#45200f'],
];

/** Returns a function that yields a repeatable sequence from 0 to 1. */
const createRandom = seed => {
  let state = seed * 7919 + 104729;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
};

const repeatShape = (count, drawShape) =>
  Array.from({length: count}, (_, index) => drawShape(index)).join('');

/** Draws count layers, whose color goes from farColor to nearColor. */
const drawLayers = ({farColor, nearColor}, count, getPath) =>
  repeatShape(count, index => {
    const path = getPath(index);
    return `<path d="${path}" fill="${farColor}"/>
      <path d="${path}" fill="${nearColor}" opacity="${index / (count - 1)}"/>`;
  });

const getRidgePath = (getRandom, baseY, peakHeight) =>
  `M0 1000${repeatShape(9, index => {
    const height = peakHeight * ((index % 2) * 0.5 + getRandom() * 0.5);
    return `L${index * 125} ${baseY - height}`;
  })}V1000z`;

const drawMountains = scene =>
  drawLayers(scene, 4, index =>
    getRidgePath(scene.getRandom, 600 + index * 75, 190 - index * 25),
  );

const drawCity = scene =>
  drawLayers(scene, 3, layerIndex =>
    repeatShape(16, index => {
      const top = 620 + layerIndex * 40 - scene.getRandom() * 210;
      return `M${index * 68 - layerIndex * 24} 1000V${top}h62V1000z`;
    }),
  ) +
  repeatShape(150, () => {
    const pickIndex = count => Math.floor(scene.getRandom() * count);
    const x = pickIndex(16) * 68 - 39 + pickIndex(3) * 17;
    return `<rect x="${x}" y="${706 + pickIndex(12) * 24}" width="9" height="12" fill="${scene.sunColor}" opacity="0.8"/>`;
  });

const drawHarbor = ({getRandom, sunColor, farColor, nearColor}) =>
  `<path d="${getRidgePath(getRandom, 570, 80)}" fill="${farColor}"/>
  <rect y="570" width="1000" height="430" fill="url(#water)"/>
  ${repeatShape(12, index => {
    const width = 60 + getRandom() * 130;
    return `<rect x="${620 - width / 2}" y="${584 + index * 20}" width="${width}" height="5" rx="3" fill="${sunColor}" opacity="${0.8 - index * 0.06}"/>`;
  })}
  <path d="M310 690h170l-28 30H334zM392 690V490h5v200z" fill="${nearColor}"/>
  <path d="M402 500l76 180h-76zM387 530l-62 150h62z" fill="${sunColor}"/>`;

const drawForest = scene =>
  drawLayers(scene, 4, layerIndex => {
    const baseY = 600 + layerIndex * 75;
    return `M0 ${baseY}H1000V1000H0z${repeatShape(22 - layerIndex * 4, () => {
      const size = (14 + layerIndex * 6) * (1 + scene.getRandom() * 0.7);
      const x = scene.getRandom() * 1000;
      return repeatShape(3, tierIndex => {
        const halfWidth = size * (1 - tierIndex * 0.22);
        return `M${x - halfWidth} ${baseY + 1 - tierIndex * size}l${halfWidth} ${-size * 2}l${halfWidth} ${size * 2}z`;
      });
    })}`;
  });

const drawStage = ({getRandom, sunColor, nearColor}) =>
  `${repeatShape(6, index => {
    const x = 225 + index * 110;
    return `<path d="M${x} 290L${x - 190 + getRandom() * 220} 800h160z" fill="${sunColor}" opacity="0.22"/>
      <circle cx="${x}" cy="294" r="13" fill="${sunColor}"/>`;
  })}
  <path d="M140 1000V250h720v750h-22V284H162v716zM0 770h1000v230H0z" fill="${nearColor}"/>
  ${repeatShape(22, index => {
    const [x, y] = [index * 48, 690 + getRandom() * 36];
    return `<g fill="${nearColor}"><circle cx="${x}" cy="${y}" r="17"/>
      <rect x="${x - 29}" y="${y + 16}" width="58" height="110" rx="24"/></g>`;
  })}`;

const SCENES = {
  mountains: drawMountains,
  city: drawCity,
  harbor: drawHarbor,
  forest: drawForest,
  stage: drawStage,
};

/** Returns a JPEG of scene, a key of SCENES. The integer seed varies it. */
export const createDemoPicture = async ({
  scene = 'mountains',
  seed = 0,
  width = 1200,
  height = 800,
} = {}) => {
  const [topColor, middleColor, horizonColor, sunColor, farColor, nearColor] =
    PALETTES[seed % PALETTES.length];
  const getRandom = createRandom(seed);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 1000 1000" preserveAspectRatio="xMidYMid slice">
    <linearGradient id="sky" x2="0" y2="1">
      <stop offset="0.1" stop-color="${topColor}"/>
      <stop offset="0.4" stop-color="${middleColor}"/>
      <stop offset="0.6" stop-color="${horizonColor}"/>
    </linearGradient>
    <linearGradient id="water" x2="0" y2="1">
      <stop stop-color="${middleColor}"/><stop offset="0.8" stop-color="${nearColor}"/>
    </linearGradient>
    <rect width="1000" height="1000" fill="url(#sky)"/>
    <circle cx="620" cy="440" r="100" fill="${sunColor}" opacity="0.18"/>
    <circle cx="620" cy="440" r="62" fill="${sunColor}"/>
    ${SCENES[scene]({getRandom, sunColor, farColor, nearColor})}
  </svg>`;
  const body = await sharp(Buffer.from(svg)).jpeg({quality: 88}).toBuffer();
  return {body, contentType: 'image/jpeg', width, height};
};

/** Returns a silent H.264 video with a location tag, and its poster. */
export const createDemoVideo = async () => {
  const size = {width: 480, height: 480};
  return {
    ...size,
    body: fs.readFileSync(new URL('./harbor.mp4', import.meta.url)),
    contentType: 'video/mp4',
    durationMs: 4000,
    poster: await createDemoPicture({scene: 'harbor', seed: 2, ...size}),
  };
};
