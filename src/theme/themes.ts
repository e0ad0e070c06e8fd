import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

type Gradient = readonly [string, string, ...string[]];

export interface Theme {
  isDark: boolean;
  colors: Colors;
  backgroundGradient: Gradient;
  summaryGradient: Gradient;
  raisedShadow: string;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  backgroundGradient: ['#DCE9F8', '#E7F2F5', '#F6F8F9'],
  summaryGradient: ['#FFFFFF', '#F3F8FD', '#E7F0FA'],
  raisedShadow: '0 6px 16px rgba(20, 51, 92, 0.09)',
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  backgroundGradient: ['#16243A', '#131C2B', '#0F1722'],
  summaryGradient: ['#1B2A3E', '#16202C'],
  raisedShadow: '0 6px 16px rgba(0, 0, 0, 0.3)',
};
