/**
 * Returns a native module with the given members. Any other member is a mock
 * function that resolves with undefined.
 */
export const createNativeStub = (members = {}) =>
  new Proxy(
    {then: undefined, getConstants: () => ({}), ...members},
    {
      get: (target, name) => {
        if (!(name in target) && typeof name === 'string') {
          target[name] = jest.fn(async () => {});
        }
        return target[name];
      },
    },
  );

/** Registers a stub as a React Native module, before its library is imported. */
export const registerNativeStub = (moduleName, members) => {
  const {NativeModules} = require('react-native');
  NativeModules[moduleName] = createNativeStub(members);
  return NativeModules[moduleName];
};
