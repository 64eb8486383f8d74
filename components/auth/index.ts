export { SignInScreen } from './SignInScreen';
export { SignOutRow } from './SignOutRow';
