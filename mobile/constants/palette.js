/** Every colour of the app. Each text colour keeps a contrast of 4.5 on each ground it is used on. */

const light = {
  background: '#FFFFFF',
  backdrop: '#EEF1F4', // beside the column on a wide screen
  sheet: '#FFFFFF',
  card: '#F4F6F8',
  divider: '#E2E5E9',
  scrim: 'rgba(0, 0, 0, 0.3)',
  shadow: 'rgba(0, 0, 0, 0.22)',
  clear: 'transparent',

  text: '#111111',
  muted: '#666666',
  link: '#12629B',
  positive: '#1E6B23',
  danger: '#B71C1C',
  warning: '#7A4A00',

  primary: '#2E7D32',
  onPrimary: '#FFFFFF',
  secondary: '#ECEFF2',
  buttonOutline: 'transparent',
  accent: '#1976B8',
  onAccent: '#FFFFFF',
  chosen: '#CDEFF4',
  input: '#F5F5F5',
  inputBorder: '#8A8A8A',
  summary: '#9BE8F0',
  inverse: '#24272B',
  onInverse: '#FFFFFF',
  inverseLink: '#9BE8F0',

  tints: {
    blue: '#E3F2FD',
    green: '#E8F5E9',
    orange: '#FFF3E0',
    purple: '#F3E5F5',
    pink: '#FFEBEE',
  },
  // The strong partner of each tint, for icons and marks on it.
  inks: {
    blue: '#12629B',
    green: '#1E6B23',
    orange: '#8F4B00',
    purple: '#7B1FA2',
    pink: '#B0154F',
  },
  chart: ['#4E8CFF', '#FFCA3A', '#8AC926', '#FF595E', '#1982C4', '#9B6BD3', '#FF924C', '#8A8A8A'],
  cycle: {
    period: '#C2185B',
    onPeriod: '#FFFFFF',
    periodSoft: '#FCE4EC',
    fertile: '#00747A',
    fertileSoft: '#DDF5F6',
    ovulation: '#6A3FB5',
    ovulationSoft: '#EDE7F6',
    temperature: '#12629B',
    coverLine: '#8F4B00',
  },
};

const dark = {
  background: '#121417',
  backdrop: '#08090B',
  sheet: '#1B1E22',
  card: '#23272C',
  divider: '#33383F',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  clear: 'transparent',

  text: '#F2F4F6',
  muted: '#AEB5BD',
  link: '#86C5F4',
  positive: '#8FD694',
  danger: '#FFA39C',
  warning: '#FFCC80',

  primary: '#7BCB80',
  onPrimary: '#0B230D',
  secondary: '#2D3238',
  buttonOutline: 'transparent',
  accent: '#6DB8F0',
  onAccent: '#06202F',
  chosen: '#17454C',
  input: '#262A30',
  inputBorder: '#868D96',
  summary: '#12454D',
  inverse: '#E9ECEF',
  onInverse: '#111111',
  inverseLink: '#0F5688',

  tints: {
    blue: '#172B3C',
    green: '#1A2F20',
    orange: '#372A16',
    purple: '#2F2139',
    pink: '#3A1F27',
  },
  inks: {
    blue: '#86C5F4',
    green: '#8FD694',
    orange: '#FFC078',
    purple: '#D9A8EE',
    pink: '#FF9EBB',
  },
  chart: ['#6FA2FF', '#FFCA3A', '#9BD43F', '#FF7A7E', '#45B4E0', '#B48CE6', '#FFA569', '#A0A6AD'],
  cycle: {
    period: '#FF8FB3',
    onPeriod: '#33071A',
    periodSoft: '#43202E',
    fertile: '#63D4DA',
    fertileSoft: '#14393C',
    ovulation: '#C3A6F7',
    ovulationSoft: '#2E2547',
    temperature: '#86C5F4',
    coverLine: '#FFC078',
  },
};

/** The colours of the app's mark and pictures, which are the same in both schemes. */
export const ARTWORK = {
  yellow: '#FFDE1A',
  ink: '#111111',
  paper: '#FFFFFF',
  green: '#2E7D32',
  aqua: '#9BE8F0',
  coral: '#FF595E',
  blush: '#FFC9D2',
  gold: '#FFB300',
  glow: '#FFF08F',
};

export const PALETTES = { light, dark };

/** What the full-colour screens before Home (welcome, profile, link) change. */
export const POSTER_COLORS = {
  light: {
    background: ARTWORK.yellow,
    card: '#FFFFFF',
    muted: '#4A4200',
    link: '#111111',
    danger: '#9B1313',
    secondary: '#FFFFFF',
    buttonOutline: '#111111',
    input: '#FFFFFF',
    inputBorder: '#111111',
    divider: '#111111',
    accent: '#111111',
    chosen: ARTWORK.aqua,
  },
  dark: {
    background: '#1D1A08',
    card: '#2E2A12',
    muted: '#CFC9A3',
    link: ARTWORK.yellow,
    primary: ARTWORK.yellow,
    onPrimary: '#111111',
    secondary: '#2E2A12',
    buttonOutline: ARTWORK.yellow,
    input: '#2E2A12',
    inputBorder: '#A39C6B',
    divider: '#A39C6B',
    accent: ARTWORK.yellow,
    onAccent: '#111111',
  },
};

/** The tints' names, for giving each category its own. */
export const TINTS = Object.keys(light.tints);
