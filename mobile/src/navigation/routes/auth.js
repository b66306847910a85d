import { CodeSignInScreen } from '../../screens/auth/CodeSignInScreen';
import { PasswordChangeScreen } from '../../screens/auth/PasswordChangeScreen';
import { SecurityScreen } from '../../screens/auth/SecurityScreen';
import { ServerScreen } from '../../screens/auth/ServerScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { TwoStepOffScreen } from '../../screens/auth/TwoStepOffScreen';
import { TwoStepOnScreen } from '../../screens/auth/TwoStepOnScreen';

export const authRoutes = {
  SignIn: { screen: SignInScreen, path: 'sign-in', stage: 'signedOut' },
  SignUp: { screen: SignUpScreen, path: 'sign-up', stage: 'signedOut' },
  CodeSignIn: { screen: CodeSignInScreen, path: 'sign-in/code', stage: 'signedOut' },
  PasswordReset: { screen: CodeSignInScreen, path: 'sign-in/reset', stage: 'signedOut' },
  Server: { screen: ServerScreen, path: 'server', stage: 'signedOut' },
  Security: { screen: SecurityScreen, path: 'security' },
  PasswordChange: { screen: PasswordChangeScreen, path: 'security/password' },
  TwoStepOn: { screen: TwoStepOnScreen, path: 'security/two-step' },
  TwoStepOff: { screen: TwoStepOffScreen, path: 'security/two-step/off' },
};
