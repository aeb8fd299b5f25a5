import { useController } from 'react-hook-form';
import { AppText } from '../../components/common/AppText';
import { PlaceFormLayout } from '../../components/forms/PlaceFormLayout';
import { RegionPicker } from '../../components/forms/RegionPicker';
import { useLocale } from '../../contexts/LocaleContext';
import { usePlaceForm } from '../../hooks/usePlaceForm';
import { useActivePlace } from '../../hooks/usePlaces';

export const EditRegionScreen = () => {
  const { t } = useLocale();
  const form = usePlaceForm(useActivePlace());
  const { field } = useController({ control: form.control, name: 'region' });
  return (
    <PlaceFormLayout title={t('region.title')} form={form}>
      <RegionPicker
        heading={
          <AppText variant="secondary" color="textMuted">
            {t('region.changeNotice')}
          </AppText>
        }
        value={field.value}
        onChange={field.onChange}
      />
    </PlaceFormLayout>
  );
};
