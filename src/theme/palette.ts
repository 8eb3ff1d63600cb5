import type { Mode } from '@/domain/calculator';

/** A colour for text and icons, and the tint that it is readable on. */
export interface Tone {
  strong: string;
  tint: string;
}

export interface Palette {
  isDark: boolean;
  background: readonly [string, string, string];
  surface: string;
  divider: string;
  text: string;
  secondaryText: string;
  /** Text on any tone's `strong` colour, or on `text`. */
  onStrong: string;
  accent: Tone;
  neutral: Tone;
  warning: Tone;
  danger: Tone;
  modes: Record<Mode, Tone>;
  shadow: string;
  backdrop: string;
}

const LIGHT_ACCENT = { strong: '#0A6B73', tint: '#CFE6E8' };
const DARK_ACCENT = { strong: '#62D2D4', tint: '#16424A' };
const LIGHT_AMBER = { strong: '#A85206', tint: '#FDF0DF' };
const DARK_AMBER = { strong: '#F7B457', tint: '#3A3122' };

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  background: ['#F3F6F8', '#DFEEF0', '#F4F5FD'],
  surface: '#FFFFFF',
  divider: '#E3EBEE',
  text: '#17262B',
  secondaryText: '#55666F',
  onStrong: '#FFFFFF',
  accent: LIGHT_ACCENT,
  neutral: { strong: '#55666F', tint: '#EEF3F5' },
  warning: LIGHT_AMBER,
  danger: { strong: '#C22F3B', tint: '#FCEBEC' },
  modes: {
    Plain: LIGHT_ACCENT,
    Fill: LIGHT_AMBER,
    Range: { strong: '#2C5CCB', tint: '#E7EEFD' },
    Cost: { strong: '#7547C4', tint: '#F1EAFC' },
  },
  shadow: '0 4px 12px rgba(22, 70, 78, 0.09)',
  backdrop: 'rgba(14, 32, 38, 0.42)',
};

export const DARK_PALETTE: Palette = {
  isDark: true,
  background: ['#0E171B', '#0F2227', '#131726'],
  surface: '#1C2A30',
  divider: '#2C3E45',
  text: '#EDF4F5',
  secondaryText: '#9FB2B9',
  onStrong: '#0B1A1E',
  accent: DARK_ACCENT,
  neutral: { strong: '#9FB2B9', tint: '#26373E' },
  warning: DARK_AMBER,
  danger: { strong: '#FF8E95', tint: '#43262B' },
  modes: {
    Plain: DARK_ACCENT,
    Fill: DARK_AMBER,
    Range: { strong: '#8FB2FF', tint: '#223352' },
    Cost: { strong: '#C2A4FA', tint: '#322C4F' },
  },
  shadow: '0 4px 12px rgba(2, 12, 15, 0.35)',
  backdrop: 'rgba(2, 8, 10, 0.62)',
};
