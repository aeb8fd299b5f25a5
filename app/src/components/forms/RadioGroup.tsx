import { View } from 'react-native';
import { layout } from '../../theme/layout';
import type { ChoiceProps } from '../../types/choice.types';
import { OptionRow } from './OptionRow';

export const RadioGroup = <Value,>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>) => (
  <View role="radiogroup" aria-label={label} style={layout.stack}>
    {choices.map(choice => (
      <OptionRow
        key={String(choice.value)}
        role="radio"
        label={choice.label}
        isSelected={choice.value === value}
        onPress={() => onChange(choice.value)}
      />
    ))}
  </View>
);
