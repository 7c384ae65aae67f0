import 'expo-router/testing-library';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-symbols', () => ({ SymbolView: () => null }));

// The router's testing library replaces Reanimated with a mock whose shared values do not update.
jest.dontMock('react-native-reanimated');
