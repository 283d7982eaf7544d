import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useSelector } from 'react-redux';
import HouseholdDialogs from '../components/home/HouseholdDialogs';
import { useHouseholdDialog } from '../hooks/useHouseholdDialog';
import HistoryScreen from '../screens/HistoryScreen';
import SettingsScreen from '../screens/SettingsScreen';
import StatisticsScreen from '../screens/StatisticsScreen';
import HomeNavigator from './HomeNavigator';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

const renderTabBar = props => <TabBar {...props} />;

const TabNavigator = ({ navigation }) => {
  const requestCount = useSelector(state => state.ui.selectionRequestCount);
  const handledCount = useRef(requestCount);
  const [, setDialog] = useHouseholdDialog();

  const showHome = useEffectEvent(() => {
    setDialog(null);
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  });

  // A notification or link can select a session while another screen is in front.
  useEffect(() => {
    if (requestCount !== handledCount.current) {
      handledCount.current = requestCount;
      showHome();
    }
  }, [requestCount]);

  return (
    <>
      <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
        <Tab.Screen name="Home" component={HomeNavigator} />
        <Tab.Screen name="History" component={HistoryScreen} />
        <Tab.Screen name="Statistics" component={StatisticsScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <HouseholdDialogs />
    </>
  );
};

export default TabNavigator;
