import { StyleSheet, Text } from 'react-native';
import type { DevSession } from './devSession';

const MODE_LABELS = {
  sample: 'Sample data',
  recorded: 'Recorded data',
  live: 'Live data',
};

/** Sits above the app, so that every screen says where its figures come from. */
export const DataModeBanner = ({ mode }: Pick<DevSession, 'mode'>) => (
  <Text allowFontScaling={false} style={styles.banner}>
    {MODE_LABELS[mode]}
  </Text>
);

const styles = StyleSheet.create({
  banner: {
    lineHeight: 24,
    color: '#713F12',
    backgroundColor: '#FEF08A',
    fontFamily: 'Inter-SemiBold',
    fontSize: 13,
    textAlign: 'center',
  },
});
