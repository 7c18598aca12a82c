import {useWindowDimensions} from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 640;

/** True where a full-size illustration would push the content out of view. */
export const useIsShortWindow = () => {
  const {height, fontScale} = useWindowDimensions();
  return height / Math.max(1, fontScale) < MIN_TALL_WINDOW_HEIGHT;
};
