const SHARED_COLORS = {
  header: '#415D43',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#DCE7DA',
  headerButton: '#DCE7DA',
  onHeaderButton: '#111D13',
  warningFill: '#F1C40F',
  onWarningFill: '#131313',
  pressedOverlay: 'rgba(112, 151, 117, 0.25)',
  transparent: 'transparent',
};

export const COLORS = {
  dark: {
    ...SHARED_COLORS,
    scrim: 'rgba(0, 0, 0, 0.82)',
    background: '#131313',
    surface: '#1E1E1E',
    surfaceRaised: '#2A2A2A',
    text: '#F4F6F2',
    textSecondary: '#A9B0A7',
    primary: '#8FB594',
    onPrimary: '#111D13',
    progressTrack: '#333A33',
    runningSurface: '#1B2B20',
    warningText: '#F1C40F',
    warningSurface: '#322B0E',
    dangerText: '#FF8A7A',
    dangerSurface: '#381D19',
    onDanger: '#131313',
    inverseSurface: '#E4EAE0',
    onInverse: '#131313',
    inversePrimary: '#2F4A32',
  },
  light: {
    ...SHARED_COLORS,
    scrim: 'rgba(0, 0, 0, 0.6)',
    background: '#F1F4EE',
    surface: '#FFFFFF',
    surfaceRaised: '#E4EAE0',
    text: '#131313',
    textSecondary: '#566056',
    primary: '#415D43',
    onPrimary: '#FFFFFF',
    progressTrack: '#C5D3C2',
    runningSurface: '#DFEBDD',
    warningText: '#755600',
    warningSurface: '#FCF0C4',
    dangerText: '#A82A1A',
    dangerSurface: '#FCE3DE',
    onDanger: '#FFFFFF',
    inverseSurface: '#1F2A21',
    onInverse: '#F4F6F2',
    inversePrimary: '#B5D6B9',
  },
};

/** Illustrations keep one palette in both color schemes. */
export const ILLUSTRATION_COLORS = {
  shadow: '#000000',
  outline: '#26382A',
  forest: '#415D43',
  sage: '#8FB594',
  side: '#CFDCCB',
  body: '#EEF3EA',
  water: '#6FB7D6',
  glass: '#C4E6F2',
  white: '#FFFFFF',
  coral: '#E8806A',
  amber: '#F2A541',
  cream: '#FBD9A0',
};

export const FONTS = {
  regular: 'DMSans-Regular',
  medium: 'DMSans-Medium',
  bold: 'DMSans-Bold',
};

// Line heights leave room for the system's Devanagari and Japanese fonts.
export const TYPOGRAPHY = {
  timer: { fontFamily: FONTS.bold, fontSize: 68, lineHeight: 78 },
  brand: { fontFamily: FONTS.bold, fontSize: 40, lineHeight: 52 },
  figure: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 33 },
  section: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 24 },
  lead: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 25 },
  strong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
};

export const SPACING = { gutter: 16, gap: 12, tight: 8 };

export const RADIUS = { card: 20, row: 14, full: 999 };

export const SIZES = {
  button: 54,
  touchTarget: 44,
  twoPaneMinWidth: 680,
};

/** The style of a screen's content: centered, at a readable width. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
};
