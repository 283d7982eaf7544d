import JoinHouseholdScreen from '../screens/JoinHouseholdScreen';
import SignInScreen from '../screens/SignInScreen';

export const ACCOUNT_ROUTES = {
  SignIn: SignInScreen,
  JoinHousehold: JoinHouseholdScreen,
};
