import { useState } from 'react';
import type { ChoiceProps } from '../../types/choice.types';
import { ListRow } from '../common/ListRow';
import { SheetModal } from '../modals/SheetModal';
import { ScrollPage } from '../navigation/ScrollPage';
import { RadioGroup } from './RadioGroup';

/** A settings row that shows its value and changes it in a sheet. */
export const ChoiceRow = <Value,>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>) => {
  const [isOpen, setIsOpen] = useState(false);
  const handleChange = (newValue: Value) => {
    setIsOpen(false);
    onChange(newValue);
  };
  return (
    <>
      <ListRow
        label={label}
        value={choices.find(choice => choice.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <SheetModal
        title={label}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <ScrollPage>
          <RadioGroup
            label={label}
            choices={choices}
            value={value}
            onChange={handleChange}
          />
        </ScrollPage>
      </SheetModal>
    </>
  );
};
