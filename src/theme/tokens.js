const sharedColors = {
  primary: '#0066cc',
  selection: '#3b82f6',
  transmitting: '#ff6b35',
  onTransmitting: '#000000',
  danger: '#dc3545',
  success: '#2e7d32',
  // The label on primary, danger, success, badge and avatar fills.
  onFill: '#ffffff',
  onFillMuted: 'rgba(255, 255, 255, 0.55)',
  shadow: 'rgba(0, 0, 0, 0.28)',
  mediaBackground: '#000000',
  scrim: 'rgba(0, 0, 0, 0.64)',
  transparent: 'transparent',
  publicBadge: '#2e7d32',
  privateBadge: '#546e7a',
  workplaceBadge: '#0066cc',
};

export const darkColors = {
  ...sharedColors,
  background: '#000000',
  surface: '#1a1a1a',
  surfaceVariant: '#2b2b2b',
  outline: '#333333',
  control: '#2b2b2b',
  controlOutline: '#404040',
  skeleton: '#242424',
  incomingBubble: '#2b2b2b',
  text: '#ffffff',
  secondaryText: '#b0b0b0',
  accent: '#60a5fa',
  accentTrack: '#1f4e8c',
  primaryContainer: '#1e2f4d',
  receiving: '#4caf50',
  receivingContainer: '#14281a',
  transmittingText: '#ff6b35',
  transmittingContainer: '#33170c',
  warning: '#ffc107',
  warningContainer: '#2e2505',
  dangerText: '#ff8a93',
  dangerContainer: '#33100f',
};

export const lightColors = {
  ...sharedColors,
  background: '#f0f1f3',
  surface: '#ffffff',
  surfaceVariant: '#e9ecef',
  outline: '#dee2e6',
  control: '#ffffff',
  controlOutline: '#c3c9d1',
  skeleton: '#dee2e6',
  incomingBubble: '#ffffff',
  text: '#1a1a1a',
  secondaryText: '#5f6368',
  accent: '#005bb8',
  accentTrack: '#9cc3f5',
  primaryContainer: '#dbe8fb',
  receiving: '#256b29',
  receivingContainer: '#e1f2e2',
  transmittingText: '#b23c0e',
  transmittingContainer: '#ffe8de',
  warning: '#8a6100',
  warningContainer: '#fff3cd',
  dangerText: '#b02a37',
  dangerContainer: '#fbe3e5',
};

export const avatarColors = [
  '#0277bd',
  '#7e57c2',
  '#00796b',
  '#c2185b',
  '#3f51b5',
  '#8d6e63',
  '#bf360c',
  '#2e7d32',
];

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {media: 12, card: 16, control: 20, sheet: 24, full: 999};

export const MIN_TOUCH_SIZE = 48;
export const HEADER_HEIGHT = 56;
export const DOCK_HEIGHT = 60;
export const MAX_FONT_SCALE = 1.6;
// For text that cannot wrap, such as a header's title.
export const MAX_SINGLE_LINE_FONT_SCALE = 1.3;

export const typography = {
  display: {fontSize: 40, lineHeight: 48, fontWeight: '700'},
  title: {fontSize: 28, lineHeight: 34, fontWeight: '700'},
  heading: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  bodyStrong: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  body: {fontSize: 15, lineHeight: 21, fontWeight: '400'},
  label: {fontSize: 14, lineHeight: 18, fontWeight: '600'},
  metadata: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
};
