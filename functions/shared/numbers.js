export const clampValue = (value, min, max) =>
  Math.min(max, Math.max(min, value));
