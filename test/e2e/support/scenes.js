import { ACCOUNT_SCENES } from './accountScenes';
import { DEVICE_SCENES } from './deviceScenes';
import { SHARE_SCENES } from './shareScenes';

/** Every screen and state of the app, by name. */
export const SCENES = { ...DEVICE_SCENES, ...ACCOUNT_SCENES, ...SHARE_SCENES };
