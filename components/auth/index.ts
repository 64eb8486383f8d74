export { AccountSetupScreen } from './AccountSetupScreen';
export { SignInScreen } from './SignInScreen';
export { SignOutRailButton, SignOutRow } from './SignOutControls';
