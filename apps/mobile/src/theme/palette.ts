import { createContext, useContext } from 'react';

export type Tone = 'neutral' | 'good' | 'waiting' | 'bad' | 'info';

export interface Palette {
  dark: boolean;
  page: string;
  card: string;
  inset: string;
  hairline: string;
  border: string;
  text: string;
  muted: string;
  /** The accent for text and icons. Mint itself is too pale to read on a light page. */
  accent: string;
  mint: string;
  onMint: string;
  scrim: string;
  /** `ink` is for text, `tint` for the ground behind it, `fill` for bars and dots. */
  tones: Record<Tone, { ink: string; tint: string; fill: string }>;
}

export const lightPalette: Palette = {
  dark: false,
  page: '#F5F5FA',
  card: '#FFFFFF',
  inset: '#EBEBF0',
  hairline: '#E1E1E6',
  border: '#84848B',
  text: '#1A1A1E',
  muted: '#636368',
  accent: '#17704A',
  mint: '#7DD3A8',
  onMint: '#0A0A0C',
  scrim: 'rgba(0,0,0,0.5)',
  tones: {
    neutral: { ink: '#636368', tint: '#EBEBF0', fill: '#9E9EA3' },
    good: { ink: '#17704A', tint: '#DFF4E9', fill: '#7DD3A8' },
    waiting: { ink: '#9A4E08', tint: '#FFF5E5', fill: '#F2994A' },
    bad: { ink: '#BE2B2B', tint: '#FFE5E5', fill: '#EB5757' },
    info: { ink: '#1F62B8', tint: '#E8F2FF', fill: '#5D9CEC' },
  },
};

export const darkPalette: Palette = {
  dark: true,
  page: '#0A0A0C',
  card: '#1E1E26',
  inset: '#2A2A35',
  hairline: '#2A2A35',
  border: '#787484',
  text: '#F0ECE4',
  muted: '#9C98A6',
  accent: '#7DD3A8',
  mint: '#7DD3A8',
  onMint: '#0A0A0C',
  scrim: 'rgba(0,0,0,0.7)',
  tones: {
    neutral: { ink: '#9C98A6', tint: '#2A2A35', fill: '#787484' },
    good: { ink: '#7DD3A8', tint: '#2A4A3D', fill: '#7DD3A8' },
    waiting: { ink: '#F2994A', tint: '#3D2A1A', fill: '#F2994A' },
    bad: { ink: '#F27878', tint: '#3D1A1A', fill: '#EB5757' },
    info: { ink: '#5D9CEC', tint: '#1F2C3D', fill: '#5D9CEC' },
  },
};

/** Set once at the root, so that every control changes scheme in the same frame. */
export const PaletteInUse = createContext(lightPalette);

export const usePalette = () => useContext(PaletteInUse);
