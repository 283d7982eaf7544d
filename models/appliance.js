export const APPLIANCE_TYPES = [
  'washer',
  'dryer',
  'dishwasher',
  'oven',
  'cooker',
  'airConditioner',
  'custom',
];

/** Ionicons names. Each also names a translation under `icons`. */
export const CUSTOM_ICONS = [
  'timer',
  'cafe',
  'restaurant',
  'flame',
  'water',
  'snow',
  'leaf',
  'shirt',
  'battery-charging',
  'bulb',
  'print',
  'construct',
];
