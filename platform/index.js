import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance, Share } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { connectivity, deepLinks, lifecycle, locale } from './device';
import DurationPicker from './DurationPicker';
import { files } from './files';
import { firebasePlatform } from './firebase';
import { createNotifier } from './notifier';
import { systemIntegration } from './systemIntegration';

const HAPTIC_TYPES = { start: 'impactMedium', confirm: 'notificationSuccess' };

/** Everything that the app needs from the phone. Tests and the preview hand in their own. */
export const phonePlatform = {
  storage: AsyncStorage,
  createNotifier,
  lifecycle,
  connectivity,
  deepLinks,
  locale,
  files,
  firebase: firebasePlatform,
  systemIntegration,
  DurationPicker,
  setColorScheme: theme =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  triggerHaptic: kind => trigger(HAPTIC_TYPES[kind]),
  copyText: text => Clipboard.setString(text),
  shareMessage: message => Share.share({ message }),
};
