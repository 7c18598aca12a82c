import {useScaledWindow} from './useScaledWindow';

const MIN_TALL_WINDOW_HEIGHT = 640;

/** True where a full-size illustration would push the content out of view. */
export const useIsShortWindow = () =>
  useScaledWindow().height < MIN_TALL_WINDOW_HEIGHT;
