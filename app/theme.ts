import { DARK_TEXT_COLOR, type BadgeCode, type Category, type TeamColors } from '@varsity99/core';
import type { TextStyle } from 'react-native';

export const colors = {
  page: '#FAFAFA',
  surface: '#FFFFFF',
  border: '#E4E4E7',
  controlBorder: '#D4D4D4',
  divider: '#F4F4F5',
  text: DARK_TEXT_COLOR,
  secondaryText: '#52525B',
  mutedText: '#71717A',
  primary: '#000000',
  onPrimary: '#FFFFFF',
  brand: '#1D3FD6',
  danger: '#B91C1C',
  streak: '#C2410C',
  gold: '#F5C542',
  toastAction: '#93C5FD',
  backdrop: '#18181B80',
} as const;

export interface Tint {
  fill: string;
  border: string;
  text: string;
}

export const tints = {
  info: { fill: '#EFF6FF', border: '#DBEAFE', text: '#1E40AF' },
  neutral: { fill: '#F4F4F5', border: '#E4E4E7', text: '#3F3F46' },
  error: { fill: '#FEF2F2', border: '#FECACA', text: '#991B1B' },
  success: { fill: '#F0FDF4', border: '#BBF7D0', text: '#166534' },
  warning: { fill: '#FFFBEB', border: '#FDE68A', text: '#78350F' },
} satisfies Record<string, Tint>;

export const categoryTints: Record<Category, Tint> = {
  performance: { fill: '#FFF7ED', border: '#FED7AA', text: '#9A3412' },
  classroom: tints.info,
  program: { fill: '#ECFDF5', border: '#A7F3D0', text: '#065F46' },
  citizen: { fill: '#F5F3FF', border: '#DDD6FE', text: '#5B21B6' },
};

/** Each has a contrast ratio of at least 4.5:1 with white initials. */
export const avatarColors = [
  '#1D4ED8',
  '#0F766E',
  '#B45309',
  '#7E22CE',
  '#BE123C',
  '#15803D',
  '#0369A1',
  '#A21CAF',
  '#4338CA',
  '#57534E',
] as const;

export const goldCardColors: TeamColors = { primaryColor: '#E3B025', secondaryColor: '#FFF6D6' };

export interface EmblemColors {
  rim: string;
  face: string;
  highlight: string;
  symbol: string;
}

export const emblemColors: Record<BadgeCode | 'locked', EmblemColors> = {
  count_on_me: { rim: '#115E59', face: '#0D9488', highlight: '#14B8A6', symbol: '#FFFFFF' },
  alpha: { rim: '#881337', face: '#BE123C', highlight: '#E11D48', symbol: '#FFFFFF' },
  gold_card: { rim: '#92610A', face: '#E3B025', highlight: '#F5C542', symbol: '#FFFFFF' },
  locked: { rim: '#A1A1AA', face: '#D4D4D8', highlight: '#E4E4E7', symbol: '#FFFFFF' },
};

export const badgeTints: Record<BadgeCode, Tint> = {
  count_on_me: { fill: '#F0FDFA', border: '#99F6E4', text: '#115E59' },
  alpha: { fill: '#FFF1F2', border: '#FECDD3', text: '#881337' },
  gold_card: tints.warning,
};

export const streakTint: Tint = { fill: '#FFEDD5', border: '#FED7AA', text: colors.streak };

/** Gold, silver and bronze, for ranks 1 to 3. */
export const medalTints: readonly Tint[] = [
  { fill: '#FEF3C7', border: '#F5C542', text: '#78350F' },
  { fill: '#F1F5F9', border: '#B6C2D2', text: '#334155' },
  { fill: '#FFEDD5', border: '#E5A46B', text: '#7C2D12' },
];

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const cornerRadius = 8;
export const pillRadius = 999;
export const touchTargetSize = 44;
export const pressedOpacity = 0.6;
export const disabledOpacity = 0.4;

export const typography = {
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  rowTitle: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  body: { fontSize: 14, lineHeight: 20 },
  bodyBold: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  secondary: { fontSize: 14, lineHeight: 20, color: colors.secondaryText },
  helper: { fontSize: 12, lineHeight: 16, color: colors.mutedText },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  tabLabel: { fontFamily: 'System', fontSize: 11, lineHeight: 16, fontWeight: '700' },
  sectionLabel: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
    color: colors.mutedText,
  },
} satisfies Record<string, TextStyle>;

/** Returns the six-digit `colorHex` at 16% opacity, for surfaces that lie on a team color. */
export function getTranslucentColor(colorHex: string): string {
  return `${colorHex}29`;
}
