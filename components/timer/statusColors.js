const FINISHED = {
  surface: 'warningSurface',
  text: 'warningText',
  accent: 'warningFill',
  onAccent: 'onWarningFill',
};

const IDLE = {
  surface: 'surface',
  text: 'textSecondary',
  accent: 'primary',
  onAccent: 'onPrimary',
};

/** The names of the theme colors for each display status. */
export const STATUS_COLORS = {
  idle: IDLE,
  running: { ...IDLE, surface: 'runningSurface', text: 'text' },
  paused: { ...IDLE, accent: 'textSecondary', onAccent: 'surface' },
  awaitingConfirm: FINISHED,
  overdue: {
    surface: 'dangerSurface',
    text: 'dangerText',
    accent: 'dangerText',
    onAccent: 'onDanger',
  },
};
