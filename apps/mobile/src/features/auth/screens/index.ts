export { NewPasswordScreen } from './NewPasswordScreen';
export { SignUpScreen } from './SignUpScreen';
