import type { Level } from '@tidemark/core';

interface LevelColors {
  text: string;
  fill: string;
  /** Stripes and lines. */
  mark: string;
  /** The chart's background band. */
  band: string;
}

const LIGHT_COLORS = {
  page: '#F8FAFC',
  surface: '#FFFFFF',
  field: '#F1F5F9',
  border: '#E2E8F0',
  controlBorder: '#64748B',
  text: '#0F172A',
  textMuted: '#475569',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  primaryTint: '#DBEAFE',
  onPrimaryTint: '#1E3A8A',
  hero: '#1E3A8A',
  onHero: '#FFFFFF',
  onHeroMuted: '#DBEAFE',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  warningTint: '#FEF3C7',
  success: '#047857',
  scrim: 'rgba(15, 23, 42, 0.45)',
};

export type ColorRole = keyof typeof LIGHT_COLORS;

export interface Palette extends Record<ColorRole, string> {
  isDark: boolean;
  levels: Record<Level | 'noData', LevelColors>;
}

export const LIGHT_PALETTE: Palette = {
  ...LIGHT_COLORS,
  isDark: false,
  levels: {
    low: { text: '#065F46', fill: '#D1FAE5', mark: '#059669', band: '#E9FDF3' },
    moderate: {
      text: '#713F12',
      fill: '#FEF08A',
      mark: '#B58500',
      band: '#FEFBE3',
    },
    high: {
      text: '#7C2D12',
      fill: '#FED7AA',
      mark: '#EA580C',
      band: '#FFF1E2',
    },
    veryHigh: {
      text: '#FFFFFF',
      fill: '#991B1B',
      mark: '#991B1B',
      band: '#FDE7E7',
    },
    noData: {
      text: '#334155',
      fill: '#E2E8F0',
      mark: '#64748B',
      band: '#F1F5F9',
    },
  },
};

export const DARK_PALETTE: Palette = {
  isDark: true,
  page: '#0F172A',
  surface: '#1E293B',
  field: '#334155',
  border: '#334155',
  controlBorder: '#94A3B8',
  text: '#F8FAFC',
  textMuted: '#CBD5E1',
  primary: '#60A5FA',
  onPrimary: '#0F172A',
  primaryTint: '#263B5A',
  onPrimaryTint: '#DBEAFE',
  hero: '#1E3A8A',
  onHero: '#FFFFFF',
  onHeroMuted: '#DBEAFE',
  danger: '#FCA5A5',
  dangerTint: '#4A2F3D',
  warningTint: '#423A22',
  success: '#34D399',
  scrim: 'rgba(2, 6, 23, 0.7)',
  levels: {
    low: { ...LIGHT_PALETTE.levels.low, mark: '#34D399', band: '#1F3F46' },
    moderate: {
      ...LIGHT_PALETTE.levels.moderate,
      mark: '#FACC15',
      band: '#3A3E36',
    },
    high: { ...LIGHT_PALETTE.levels.high, mark: '#FB923C', band: '#443A3B' },
    veryHigh: {
      ...LIGHT_PALETTE.levels.veryHigh,
      mark: '#F87171',
      band: '#4A3342',
    },
    noData: {
      text: '#F8FAFC',
      fill: '#475569',
      mark: '#94A3B8',
      band: '#334155',
    },
  },
};
