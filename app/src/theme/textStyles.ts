import { StyleSheet } from 'react-native';

const REGULAR = 'Inter-Regular';
const SEMIBOLD = 'Inter-SemiBold';
const BOLD = 'Inter-Bold';

export const textStyles = StyleSheet.create({
  score: { fontFamily: BOLD, fontSize: 36, lineHeight: 42 },
  title: { fontFamily: BOLD, fontSize: 24, lineHeight: 31 },
  headline: { fontFamily: BOLD, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: SEMIBOLD, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 23 },
  secondaryStrong: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
});
