import {act, fireEventAsync, screen} from '@testing-library/react-native';

export const pressButton = async name =>
  fireEventAsync.press(await screen.findByRole('button', {name}));

/** Requires Jest's fake timers. */
export const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));
