/** The type scale. Browsers show the system's face until ours has arrived, and for Japanese. */
import { Platform } from 'react-native';

const family = (name) => Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });

export const FONTS = {
  regular: { fontFamily: family('Inter'), fontWeight: '400' },
  bold: { fontFamily: family('Inter'), fontWeight: '600' },
  display: { fontFamily: family('Poppins'), fontWeight: '700' },
};

export const TYPE = {
  figure: { ...FONTS.display, fontSize: 32, lineHeight: 42 },
  title: { ...FONTS.display, fontSize: 24, lineHeight: 32 },
  subtitle: { ...FONTS.display, fontSize: 20, lineHeight: 28 },
  heading: { ...FONTS.bold, fontSize: 17, lineHeight: 24 },
  strong: { ...FONTS.bold, fontSize: 16, lineHeight: 22 },
  body: { ...FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { ...FONTS.bold, fontSize: 14, lineHeight: 20 },
  small: { ...FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { ...FONTS.regular, fontSize: 12, lineHeight: 16 },
};
