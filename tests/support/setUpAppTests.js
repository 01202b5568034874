import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

// The first call of each function starts an emulator process.
configure({ asyncUtilTimeout: 20_000 });
