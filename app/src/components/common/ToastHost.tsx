import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { SPACING } from '../../theme/metrics';
import { Notice } from './Notice';

const TAB_BAR_CLEARANCE = 80;

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && text1 ? (
      <View style={styles.toast}>
        <Notice isAnnounced icon="check-circle" tone="info" text={text1} />
      </View>
    ) : null,
};

export const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + TAB_BAR_CLEARANCE}
      visibilityTime={2500}
    />
  );
};

const styles = StyleSheet.create({
  toast: { maxWidth: '100%', paddingHorizontal: SPACING.lg },
});
