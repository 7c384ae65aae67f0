import { Inter_200ExtraLight } from '@expo-google-fonts/inter/200ExtraLight';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const textFonts = {
  Inter_200ExtraLight,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
};

/** The largest system text size that layouts support. */
export const MAX_FONT_SCALE = 2;

function defineVariant(
  fontFamily: keyof typeof textFonts,
  fontSize: number,
  lineHeight: number,
  maxScale = MAX_FONT_SCALE,
) {
  // Inter is drawn for small sizes, and needs tighter tracking as it grows.
  const letterSpacing = fontSize * (fontSize >= 20 ? -0.025 : -0.012);
  return { style: { fontFamily, fontSize, lineHeight, letterSpacing }, maxScale };
}

export const typography = {
  timer: defineVariant('Inter_200ExtraLight', 60, 68, 1.15),
  largeTitle: defineVariant('Inter_700Bold', 30, 38, 1.4),
  title: defineVariant('Inter_700Bold', 26, 32, 1.5),
  sectionTitle: defineVariant('Inter_600SemiBold', 20, 26, 1.7),
  headline: defineVariant('Inter_600SemiBold', 17, 22),
  body: defineVariant('Inter_400Regular', 17, 24),
  control: defineVariant('Inter_500Medium', 15, 20),
  subheading: defineVariant('Inter_600SemiBold', 15, 20),
  secondary: defineVariant('Inter_400Regular', 14, 20),
  chip: defineVariant('Inter_600SemiBold', 13, 18),
  caption: defineVariant('Inter_400Regular', 13, 18),
  axis: defineVariant('Inter_400Regular', 12, 16, 1.3),
};

export type TextVariant = keyof typeof typography;
