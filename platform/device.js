import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking, PixelRatio } from 'react-native';
import {
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import { systemIntegration } from './systemIntegration';

export const lifecycle = {
  // 'inactive' is still on screen, under Control Center or a system prompt.
  isForeground: () => ['active', 'inactive'].includes(AppState.currentState),
  subscribe: listener => {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

export const connectivity = {
  subscribe: listener => {
    // NetInfo otherwise polls a Google address; signed out, the app makes no request.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
  },
};

export const deepLinks = {
  subscribe: listener => {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    // Linking.getInitialURL is empty when JavaScript starts before the app's window.
    systemIntegration.getLaunchUrl().then(url => url && listener(url));
    return () => subscription.remove();
  },
};

export const locale = {
  getLocale: () => ({
    languageTags: getLocales().map(({ languageTag }) => languageTag),
    uses24HourClock: uses24HourClock(),
    timeZone: getTimeZone(),
    fontScale: PixelRatio.getFontScale(),
  }),
};
