export { EnrollmentRequiredScreen } from './EnrollmentRequiredScreen';
export { SignInScreen } from './SignInScreen';
export { SignOutRow } from './SignOutRow';
