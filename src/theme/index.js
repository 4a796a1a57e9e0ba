export { useTheme } from 'react-native-paper';
export * from './colors';
export * from './metrics';
export * from './themes';
