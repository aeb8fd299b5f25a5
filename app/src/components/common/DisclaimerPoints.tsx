import { useLocale } from '../../contexts/LocaleContext';
import { IconRow } from './IconRow';

export const DisclaimerPoints = () => {
  const { t } = useLocale();
  return (
    <>
      <IconRow icon="insights" text={t('disclaimer.estimates')} />
      <IconRow icon="medical-services" text={t('disclaimer.notMedical')} />
      <IconRow icon="account-balance" text={t('disclaimer.publicData')} />
    </>
  );
};
