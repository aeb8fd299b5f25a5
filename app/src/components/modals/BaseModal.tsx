import { useDeferredValue, type PropsWithChildren } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { layout } from '../../theme/layout';

interface BaseModalProps extends PropsWithChildren {
  label: string;
  isVisible: boolean;
  onClose(): void;
  justifyContent: ViewStyle['justifyContent'];
}

export const BaseModal = ({
  label,
  isVisible,
  onClose,
  justifyContent,
  children,
}: BaseModalProps) => {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  // The tap that closes the modal must not wait for its content to render again.
  const deferredChildren = useDeferredValue(children);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[
          layout.fill,
          { justifyContent, backgroundColor: palette.scrim },
        ]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {isVisible ? children : deferredChildren}
      </KeyboardAvoidingView>
    </Modal>
  );
};
