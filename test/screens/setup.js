import { configure } from '@testing-library/react-native';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
// Skia has no renderer here. The browser tests cover the drawing.
jest.mock('../../components/charts/PlotCanvas', () => () => null);

// A screen's modules are transformed when it first opens, which is slow on a cold cache.
configure({ asyncUtilTimeout: 60000 });
