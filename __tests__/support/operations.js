import {act, fireEvent, screen} from '@testing-library/react-native';

/**
 * Returns a mock of the server operation operationName, and the callOperation
 * repository that runs it. Other operations never answer.
 */
export const mockOperation = operationName => {
  const operation = jest.fn();
  const callOperation = async (name, input) =>
    name === operationName ? operation(input) : new Promise(() => {});
  return {operation, callOperation};
};

/** Presses a control once it is enabled, without awaiting its handler. */
export const pressControl = async (name, role = 'button') => {
  const control = await screen.findByRole(role, {name, disabled: false});
  await act(async () => {
    fireEvent.press(control);
  });
};
