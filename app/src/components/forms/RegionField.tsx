import { useState } from 'react';
import type { PlaceRegion } from '../../domain/place';
import { useLocale } from '../../contexts/LocaleContext';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { SheetModal } from '../modals/SheetModal';
import { RegionPicker } from './RegionPicker';

interface RegionFieldProps {
  value: PlaceRegion | undefined;
  onChange(region: PlaceRegion): void;
}

export const RegionField = ({ value, onChange }: RegionFieldProps) => {
  const { t, formatName } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const handleClose = () => setIsOpen(false);
  return (
    <>
      <ListSection>
        <ListRow
          label={t('region.title')}
          value={value ? formatName(value.name) : t('region.choose')}
          onPress={() => setIsOpen(true)}
        />
      </ListSection>
      <SheetModal
        isFullHeight
        title={t('region.choose')}
        isVisible={isOpen}
        onClose={handleClose}
        footer={
          <Button
            label={t('common.next')}
            isDisabled={!value}
            onPress={handleClose}
          />
        }
      >
        <RegionPicker value={value} onChange={onChange} />
      </SheetModal>
    </>
  );
};
