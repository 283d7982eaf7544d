import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { PaneContext, useLayout } from '../context/LayoutContext';
import ApplianceScreen from '../screens/ApplianceScreen';
import HomeScreen from '../screens/HomeScreen';
import NoSelectionScreen from '../screens/NoSelectionScreen';
import SessionScreen from '../screens/SessionScreen';
import SelectionBinding from './SelectionBinding';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator();

const StackRoot = () =>
  useLayout().isTwoPane ? <NoSelectionScreen /> : <HomeScreen />;

const renderLayout = props => <SelectionBinding {...props} />;

/** The stack stays mounted in both layouts, so folding keeps its screens and what Back does. */
const HomeNavigator = () => {
  const { isTwoPane } = useLayout();
  const screenOptions = useStackOptions({ isAnimated: !isTwoPane });
  return (
    <View style={styles.panes}>
      {isTwoPane && (
        <PaneContext value="primary">
          <View style={styles.pane}>
            <HomeScreen />
          </View>
        </PaneContext>
      )}
      <PaneContext value={isTwoPane ? 'secondary' : null}>
        <View style={styles.pane}>
          <Stack.Navigator layout={renderLayout} screenOptions={screenOptions}>
            <Stack.Screen name="Appliances" component={StackRoot} />
            <Stack.Screen name="Appliance" component={ApplianceScreen} />
            <Stack.Screen name="Session" component={SessionScreen} />
          </Stack.Navigator>
        </View>
      </PaneContext>
    </View>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  // Equal halves put the hinge of a foldable between the panes.
  pane: { flex: 1 },
});

export default HomeNavigator;
