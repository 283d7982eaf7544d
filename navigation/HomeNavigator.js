import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { PaneContext, useLayout } from '../context/LayoutContext';
import ApplianceScreen from '../screens/ApplianceScreen';
import HomeScreen from '../screens/HomeScreen';
import NoSelectionScreen from '../screens/NoSelectionScreen';
import SessionScreen from '../screens/SessionScreen';
import { selectAppliances, selectCurrentHousehold } from '../store/selectors';
import SelectionBinding from './SelectionBinding';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator();

const StackRoot = () =>
  useContext(PaneContext) === 'secondary' ? (
    <NoSelectionScreen />
  ) : (
    <HomeScreen />
  );

const renderLayout = props => <SelectionBinding {...props} />;

/** The stack stays mounted in both layouts, so folding keeps its screens and what Back does. */
const HomeNavigator = () => {
  const hasAppliances = useSelector(
    state =>
      selectAppliances(state, selectCurrentHousehold(state).id).length > 0,
  );
  // With nothing to select, the empty state takes the whole width.
  const isTwoPane = useLayout().isTwoPane && hasAppliances;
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
