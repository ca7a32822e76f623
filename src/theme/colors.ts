/** Colour roles. Components use only these, never a literal colour. */
export const lightColors = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  inset: '#F4F5F7',
  border: '#E6E8EC',
  inputBorder: '#8A8C90',
  text: '#18191B',
  secondaryText: '#4B4C4F',
  lowConfidenceText: '#6D6D6D',
  brand: '#0063AF',
  brandTint: '#DCEEFB',
  brandSurface: '#F3FBFF',
  onBrand: '#FFFFFF',
  accent: '#B8430A',
  accentTint: '#FDE5CF',
  accentSurface: '#FFF4E8',
  danger: '#A30000',
  dangerTint: '#FFEEF0',
  success: '#045E45',
  successTint: '#C7EBD1',

  // The roles below are the same in both colour schemes.
  primaryStart: '#F39224',
  primaryEnd: '#FFB652',
  onPrimary: '#18191B',
  progressStart: '#DB590B',
  heroStart: '#0063AF',
  heroEnd: '#064E86',
  heroHighlight: 'rgba(255, 255, 255, 0.12)',
  emergency: '#C80000',
  affirmative: '#045E45',
  caution: '#FFC83D',
  online: '#4CAF50',
  /** Text and icons on hero, emergency, affirmative and video surfaces. */
  onDark: '#FFFFFF',
  video: '#0F1011',
  videoPlaceholder: '#3A414E',
  videoControl: '#4B4C4F',
  videoOverlay: 'rgba(15, 16, 17, 0.78)',
  framingGuide: '#92D050',
  backdrop: 'rgba(0, 0, 0, 0.45)',
};

export type ColorRole = keyof typeof lightColors;

export const darkColors: Record<ColorRole, string> = {
  ...lightColors,
  page: '#1A1B1D',
  card: '#2D2E30',
  inset: '#404040',
  border: '#404040',
  text: '#FBFBFB',
  secondaryText: '#E6E8EC',
  lowConfidenceText: '#A6A6A6',
  brand: '#36A9E0',
  brandTint: '#042F44',
  brandSurface: '#13262F',
  onBrand: '#18191B',
  accent: '#FFB652',
  accentTint: '#3E2D20',
  accentSurface: '#3E2D20',
  danger: '#FFDDE1',
  dangerTint: '#4A191B',
  success: '#C7EBD1',
  successTint: '#045E45',
};

/** Foreground and background pairs that keep a contrast of 4.5. */
export const tones = {
  neutral: { foreground: 'text', background: 'inset' },
  brand: { foreground: 'brand', background: 'brandTint' },
  accent: { foreground: 'accent', background: 'accentSurface' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  success: { foreground: 'success', background: 'successTint' },
} satisfies Record<string, { foreground: ColorRole; background: ColorRole }>;

export type Tone = keyof typeof tones;
