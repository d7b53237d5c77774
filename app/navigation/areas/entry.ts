import LanguagePickerScreen from '../../screens/auth/LanguagePickerScreen';
import SignInScreen from '../../screens/auth/SignInScreen';
import WelcomeScreen from '../../screens/auth/WelcomeScreen';
import type { Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      LanguagePicker: undefined;
      Welcome: undefined;
      SignIn: undefined;
    }
  }
}

export default {
  screens: {
    LanguagePicker: { path: 'language', roles: ['guest'], component: LanguagePickerScreen },
    Welcome: { path: 'welcome', roles: ['guest'], component: WelcomeScreen },
    SignIn: { path: 'sign-in', roles: ['guest'], component: SignInScreen },
  },
} satisfies Area;
