import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { LayoutProvider } from './context/LayoutContext';
import { RuntimeContext } from './context/RuntimeContext';
import { ThemeProvider } from './context/ThemeContext';
import LaunchGate from './navigation/LaunchGate';

/** `runtime` comes from createRuntime; the entry point launches it. */
const App = ({ runtime }) => (
  <RuntimeContext value={runtime}>
    <Provider store={runtime.store}>
      <I18nextProvider i18n={runtime.i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <LayoutProvider>
                <LaunchGate />
              </LayoutProvider>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </Provider>
  </RuntimeContext>
);

export default App;
