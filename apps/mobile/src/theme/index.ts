import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

const LIGHT = {
  page: '#F4F6F8',
  sunken: '#E4E8ED',
  card: '#FFFFFF',
  lifted: '#FFFFFF',
  border: '#C8D0D8',
  fieldBorder: '#8593A8',
  scrim: '#070B1499',
  text: '#0C1220',
  secondary: '#334463',
  quiet: '#4A5D7A',
  accent: '#208AEF',
  action: '#1563C7',
  onAction: '#FFFFFF',
  actionFill: '#EBF5FE',
  good: '#15803D',
  goodFill: '#F0FDF4',
  waiting: '#B45309',
  waitingFill: '#FFFBEB',
  bad: '#B91C1C',
  badFill: '#FEF2F2',
  quietFill: '#E4E8ED',
};
export type Colours = typeof LIGHT;

const DARK: Colours = {
  page: '#070B14',
  sunken: '#0C1220',
  card: '#121A2B',
  lifted: '#1F2B44',
  border: '#1A2438',
  fieldBorder: '#4A5D7A',
  scrim: '#000000B3',
  text: '#F4F6F8',
  secondary: '#C5CEDA',
  quiet: '#9AA8BB',
  accent: '#4BA3F4',
  action: '#4BA3F4',
  onAction: '#070B14',
  actionFill: '#4BA3F424',
  good: '#4ADE80',
  goodFill: '#4ADE8024',
  waiting: '#FBBF24',
  waitingFill: '#FBBF2424',
  bad: '#F87171',
  badFill: '#F8717124',
  quietFill: '#9AA8BB24',
};

export type Tone = 'good' | 'waiting' | 'bad' | 'action' | 'quiet';

export const TYPE = StyleSheet.create({
  figure: { fontSize: 28, fontWeight: '700' },
  title: { fontSize: 20, fontWeight: '600' },
  strong: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 18 },
  label: { fontSize: 12, fontWeight: '500' },
});

export const RAISED = { boxShadow: '0 4px 12px #0C122029' };

export const ModeContext = createContext<'light' | 'dark'>('light');

export const useColours = (): Colours => (use(ModeContext) === 'dark' ? DARK : LIGHT);

/** Styles that are built once for each theme. A browser applies these far faster than inline ones. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Colours) => Styles,
): () => Styles {
  const built = { light: StyleSheet.create(build(LIGHT)), dark: StyleSheet.create(build(DARK)) };
  return function useStyles() {
    return built[use(ModeContext)];
  };
}

export function useSizeClass(): 'phone' | 'medium' | 'wide' {
  const { width } = useWindowDimensions();
  return width >= 905 ? 'wide' : width >= 600 ? 'medium' : 'phone';
}
