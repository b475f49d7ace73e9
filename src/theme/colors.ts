/** A status colour. Each has one meaning across the app; see LOOK.md. */
export type Tone = 'blue' | 'green' | 'amber' | 'red' | 'violet' | 'neutral';

export interface ToneColors {
  text: string;
  fill: string;
}

export interface Colors {
  /** A fill and icon colour. Text uses `tones.blue.text`, which has 4.5:1 on every surface. */
  primary: string;
  onPrimary: string;
  /** The second series of a chart. */
  primaryMuted: string;
  background: string;
  card: string;
  track: string;
  text: string;
  secondaryText: string;
  divider: string;
  fieldBorder: string;
  switchThumb: string;
  scrim: string;
  tones: Record<Tone, ToneColors>;
  toast: { fill: string; text: string; action: string };
  headerGradient: readonly [string, string];
  signInGradient: readonly [string, string];
}

/** The logo is the same in both colour schemes. */
export const LOGO_COLORS = { tile: '#1A73E8', mark: '#FFFFFF' } as const;

export const LIGHT_COLORS: Colors = {
  primary: '#1A73E8',
  onPrimary: '#FFFFFF',
  primaryMuted: '#C2D7FC',
  background: '#F8F9FA',
  card: '#FFFFFF',
  track: '#F1F3F4',
  text: '#202124',
  secondaryText: '#5F6368',
  divider: '#E8EAED',
  fieldBorder: '#DADCE0',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(32, 33, 36, 0.5)',
  tones: {
    blue: { text: '#1967D2', fill: '#E8F0FE' },
    green: { text: '#137333', fill: '#E6F4EA' },
    amber: { text: '#9A5200', fill: '#FEF7E0' },
    red: { text: '#C5221F', fill: '#FCE8E6' },
    violet: { text: '#7627BB', fill: '#F3E8FD' },
    neutral: { text: '#5F6368', fill: '#F1F3F4' },
  },
  toast: { fill: '#303134', text: '#FFFFFF', action: '#8AB4F8' },
  headerGradient: ['#DFE9FF', '#FFFFFF'],
  signInGradient: ['#F7FBFF', '#E2EDFF'],
};

export const DARK_COLORS: Colors = {
  primary: '#8AB4F8',
  onPrimary: '#202124',
  primaryMuted: '#46608C',
  background: '#202124',
  card: '#303134',
  track: '#3C4043',
  text: '#E8EAED',
  secondaryText: '#BDC1C6',
  divider: '#3C4043',
  fieldBorder: '#5F6368',
  switchThumb: '#F1F3F4',
  scrim: 'rgba(0, 0, 0, 0.6)',
  tones: {
    blue: { text: '#ADC8FF', fill: '#2B3A55' },
    green: { text: '#81C995', fill: '#243B2C' },
    amber: { text: '#FDD663', fill: '#43391B' },
    red: { text: '#F28B82', fill: '#472927' },
    violet: { text: '#D7AEFB', fill: '#3C2D4D' },
    neutral: { text: '#BDC1C6', fill: '#3C4043' },
  },
  toast: { fill: '#E8EAED', text: '#202124', action: '#174EA6' },
  headerGradient: ['#2B3A55', '#303134'],
  signInGradient: ['#202124', '#232F45'],
};
