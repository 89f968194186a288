import { screen } from '@/screens/screen';

export default screen('NewPasswordScreen');
