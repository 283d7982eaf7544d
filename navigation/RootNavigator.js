import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { useSelector } from 'react-redux';
import Snackbar from '../components/notices/Snackbar';
import { useColors } from '../context/ThemeContext';
import ApplianceEditorScreen from '../screens/ApplianceEditorScreen';
import BackupScreen from '../screens/BackupScreen';
import HouseholdScreen from '../screens/HouseholdScreen';
import HouseholdsScreen from '../screens/HouseholdsScreen';
import JoinHouseholdScreen from '../screens/JoinHouseholdScreen';
import LanguageScreen from '../screens/LanguageScreen';
import ProgramEditorScreen from '../screens/ProgramEditorScreen';
import ShareScreen from '../screens/ShareScreen';
import SignInScreen from '../screens/SignInScreen';
import WelcomeScreen from '../screens/WelcomeScreen';
import TabNavigator from './TabNavigator';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator();

const FULL_SCREEN_ROUTES = {
  ApplianceEditor: ApplianceEditorScreen,
  ProgramEditor: ProgramEditorScreen,
  Households: HouseholdsScreen,
  Household: HouseholdScreen,
  JoinHousehold: JoinHouseholdScreen,
  Language: LanguageScreen,
  Backup: BackupScreen,
  Share: ShareScreen,
  SignIn: SignInScreen,
};

const RootNavigator = () => {
  const { t } = useTranslation();
  const { background } = useColors();
  const screenOptions = useStackOptions();
  const hasSeenWelcome = useSelector(state => state.settings.hasSeenWelcome);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <StatusBar barStyle="light-content" />
      {/* The change of navigationKey drops the sign-in screens that were opened from Welcome. */}
      <Stack.Navigator screenOptions={screenOptions}>
        {hasSeenWelcome ? (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
        <Stack.Group navigationKey={String(hasSeenWelcome)}>
          {Object.entries(FULL_SCREEN_ROUTES).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      <Snackbar />
    </NavigationContainer>
  );
};

export default RootNavigator;
