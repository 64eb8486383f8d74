import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

/** Every route shows Sign-in while there is no session, so this renders only once there is one. */
export default function SignInRoute(): ReactNode {
  return <Redirect href="/" />;
}
