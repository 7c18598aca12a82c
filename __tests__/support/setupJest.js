import {configure} from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The stack navigator and the notifier import deprecated React Native modules.
jest.mock('react-native/Libraries/Utilities/warnOnce');

configure({asyncUtilTimeout: 10000});
