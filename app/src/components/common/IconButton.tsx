import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  hasBadge?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  hasBadge = false,
}: IconButtonProps) => {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} />
      {hasBadge && (
        <View
          style={[
            styles.badge,
            { backgroundColor: palette.primary, borderColor: palette.surface },
          ]}
        />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: 10,
    right: 10,
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
  },
});
