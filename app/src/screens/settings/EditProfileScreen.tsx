import { useController } from 'react-hook-form';
import { Button } from '../../components/common/Button';
import { PlaceFormLayout } from '../../components/forms/PlaceFormLayout';
import { ProfileFields } from '../../components/forms/ProfileFields';
import { ScrollPage } from '../../components/navigation/ScrollPage';
import { EMPTY_PROFILE, isProfileEmpty } from '../../domain/profile';
import { useLocale } from '../../contexts/LocaleContext';
import { usePlaceForm } from '../../hooks/usePlaceForm';
import { useActivePlace } from '../../hooks/usePlaces';

export const EditProfileScreen = () => {
  const { t } = useLocale();
  const place = useActivePlace();
  const form = usePlaceForm(place);
  const { field } = useController({ control: form.control, name: 'profile' });

  const handleClear = () => {
    field.onChange(EMPTY_PROFILE);
    void form.save();
  };

  return (
    <PlaceFormLayout title={t('profile.title')} form={form}>
      <ScrollPage>
        <ProfileFields value={field.value} onChange={field.onChange} />
        {!isProfileEmpty(place.profile) && (
          <Button
            variant="outlined"
            label={t('profile.clear')}
            onPress={handleClear}
          />
        )}
      </ScrollPage>
    </PlaceFormLayout>
  );
};
