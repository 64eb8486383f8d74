export { AppNavigator } from './AppNavigator';
export { AppProviders } from './AppProviders';
export { CrashScreen } from './CrashScreen';
export { TabNavigator } from './TabNavigator';
