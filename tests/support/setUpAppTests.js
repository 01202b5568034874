import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// The preset's window is 750 wide at twice the text size, which selects the large-text layouts.
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });

// React records a stack for each element that it creates, and Jest's 100 frames make that slow.
Error.stackTraceLimit = 15;

// The first call of each function starts an emulator process.
configure({ asyncUtilTimeout: 25_000 });

// Real listeners update the store at any moment, which no `act` scope can enclose.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
