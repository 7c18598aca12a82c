import {clampValue} from '../../functions/shared/numbers';

const MAX_SCALE = 5;

export const INITIAL_ZOOM = {scale: 1, x: 0, y: 0};

/**
 * Returns zoom after one gesture event. The point under the fingers stays there,
 * and the content never uncovers an edge of frame.
 */
export const applyZoom = (zoom, frame, change) => {
  const scale = clampValue(
    zoom.scale * (change.scaleChange ?? 1),
    1,
    MAX_SCALE,
  );
  const getOffset = (offset, length, focus = 0, movement = 0) => {
    const anchor = focus - length / 2;
    const maxOffset = ((scale - 1) * length) / 2;
    const nextOffset =
      anchor + ((offset - anchor) * scale) / zoom.scale + movement;
    return clampValue(nextOffset, -maxOffset, maxOffset);
  };
  return {
    scale,
    x: getOffset(zoom.x, frame.width, change.focalX, change.changeX),
    y: getOffset(zoom.y, frame.height, change.focalY, change.changeY),
  };
};
