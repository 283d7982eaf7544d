import { DEVICE_SCENES } from './deviceScenes';

export const SCENES = { ...DEVICE_SCENES };
