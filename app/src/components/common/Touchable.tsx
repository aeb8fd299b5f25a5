import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TARGET_SIZE } from '../../theme/metrics';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a minimum size and pressed feedback. */
export const Touchable = ({
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps) => (
  <Pressable
    {...pressableProps}
    role={role}
    style={({ pressed }) => [
      styles.target,
      style,
      (pressed || pressableProps.disabled) && styles.dimmed,
    ]}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  dimmed: { opacity: 0.5 },
});
