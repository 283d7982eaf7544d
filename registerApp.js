import { AppRegistry } from 'react-native';
import App from './App';
import appConfig from './app.json';
import {
  COMMAND_TASK_NAME,
  handleCommandTask,
} from './services/commandService';
import { createRuntime } from './services/runtime';

/** Starts the one runtime of this process, which a background launch uses without App. */
export const registerApp = platform => {
  const runtime = createRuntime(platform);
  runtime.launch();
  const Root = () => <App runtime={runtime} />;
  AppRegistry.registerComponent(appConfig.name, () => Root);
  AppRegistry.registerHeadlessTask(
    COMMAND_TASK_NAME,
    () => () => handleCommandTask(runtime),
  );
};
