import { PATHOGENS } from '@tidemark/core';
import type { AlertPrefs } from '../../domain/place';
import { isProfileEmpty, type Profile } from '../../domain/profile';
import { useLocale } from '../../contexts/LocaleContext';
import { ListSection } from '../common/ListSection';
import { SwitchRow } from './SwitchRow';

interface AlertPrefsFieldsProps {
  title: string;
  profile: Profile;
  value: AlertPrefs;
  onChange(value: AlertPrefs): void;
}

export const AlertPrefsFields = ({
  title,
  profile,
  value,
  onChange,
}: AlertPrefsFieldsProps) => {
  const { t } = useLocale();
  return (
    <ListSection title={title}>
      {PATHOGENS.map(pathogen => (
        <SwitchRow
          key={pathogen}
          label={t(`pathogen.${pathogen}`)}
          value={value[pathogen]}
          onChange={isOn => onChange({ ...value, [pathogen]: isOn })}
        />
      ))}
      {!isProfileEmpty(profile) && (
        <SwitchRow
          label={t('settings.personalAlerts')}
          hint={t('settings.personalAlertsHint')}
          value={value.personal}
          onChange={personal => onChange({ ...value, personal })}
        />
      )}
    </ListSection>
  );
};
