import { ErrorBoundary } from 'react-error-boundary';
import { useDispatch, useSelector } from 'react-redux';
import { useRuntime } from '../context/RuntimeContext';
import LaunchScreen from '../screens/LaunchScreen';
import RecoveryScreen from '../screens/RecoveryScreen';
import { selectionCleared } from '../store/uiSlice';
import RootNavigator from './RootNavigator';

const CrashScreen = ({ resetErrorBoundary }) => (
  <RecoveryScreen reason="crash" onRetry={resetErrorBoundary} />
);

/** Shows the app once its stored data is loaded, and a way forward when that or rendering fails. */
const LaunchGate = () => {
  const dispatch = useDispatch();
  const runtime = useRuntime();
  const launchStatus = useSelector(state => state.device.launchStatus);
  if (launchStatus === 'loading') {
    return <LaunchScreen />;
  }
  if (launchStatus !== 'ready') {
    return <RecoveryScreen reason={launchStatus} onRetry={runtime.launch} />;
  }
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      // The selected screen may be the one that threw.
      onReset={() => dispatch(selectionCleared())}
    >
      <RootNavigator />
    </ErrorBoundary>
  );
};

export default LaunchGate;
