import {cleanupAsync, configure} from '@testing-library/react-native/pure';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The stack navigator and the notifier import deprecated React Native modules.
jest.mock('react-native/Libraries/Utilities/warnOnce');

configure({asyncUtilTimeout: 10000});

// The library's own clean-up yields to timers first, so a list would update
// outside act().
afterEach(cleanupAsync);
