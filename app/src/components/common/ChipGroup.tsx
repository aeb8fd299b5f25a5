import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { RADIUS, SPACING } from '../../theme/metrics';
import type { ChoiceProps } from '../../types/choice.types';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export const ChipGroup = <Value,>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>) => {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map(choice => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[
              styles.chip,
              {
                backgroundColor: isSelected
                  ? palette.primary
                  : palette.primaryTint,
              },
            ]}
          >
            <AppText
              variant="secondaryStrong"
              color={isSelected ? 'onPrimary' : 'onPrimaryTint'}
              isCentered
            >
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
});
