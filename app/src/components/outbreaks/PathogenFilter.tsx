import { OUTBREAK_PATHOGENS, type OutbreakPathogen } from '@tidemark/core';
import { memo } from 'react';
import { useLocale } from '../../contexts/LocaleContext';
import { ChipGroup } from '../common/ChipGroup';

interface PathogenFilterProps {
  /** Null shows all reports. */
  value: OutbreakPathogen | null;
  onChange(value: OutbreakPathogen | null): void;
}

export const PathogenFilter = memo((props: PathogenFilterProps) => {
  const { t } = useLocale();
  const choices = [
    { value: null, label: t('outbreaks.all') },
    ...OUTBREAK_PATHOGENS.map(value => ({
      value,
      label: t(`pathogen.${value}`),
    })),
  ];
  return (
    <ChipGroup label={t('outbreaks.filter')} choices={choices} {...props} />
  );
});
