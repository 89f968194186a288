export { WelcomePage } from './components/WelcomePage';
export { SignInScreen } from './screens/SignInScreen';
