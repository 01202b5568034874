import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// The first call of each function starts an emulator process.
configure({ asyncUtilTimeout: 25_000 });

// Real listeners update the store at any moment, which no `act` scope can enclose.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
