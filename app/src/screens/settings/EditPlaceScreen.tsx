import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ListRow } from '../../components/common/ListRow';
import { ListSection } from '../../components/common/ListSection';
import { Notice } from '../../components/common/Notice';
import { AlertPrefsFields } from '../../components/forms/AlertPrefsFields';
import { PlaceFormLayout } from '../../components/forms/PlaceFormLayout';
import { ProfileFields } from '../../components/forms/ProfileFields';
import { RegionField } from '../../components/forms/RegionField';
import { TextField } from '../../components/forms/TextField';
import { ConfirmModal } from '../../components/modals/ConfirmModal';
import { ScrollPage } from '../../components/navigation/ScrollPage';
import { useLocale } from '../../contexts/LocaleContext';
import { usePlaceForm } from '../../hooks/usePlaceForm';
import { usePlaces } from '../../hooks/usePlaces';
import { formatPlaceName } from '../../text/riskText';
import type { MainScreenProps } from '../../types/navigation.types';

export const EditPlaceScreen = ({ route }: MainScreenProps<'EditPlace'>) => {
  const { placeId } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const { places, removePlace } = usePlaces();
  const place = places.find(({ id }) => id === placeId);
  const form = usePlaceForm(place);
  const { control } = form;
  const { field: label, fieldState: labelState } = useController({
    control,
    name: 'label',
  });
  const { field: region } = useController({ control, name: 'region' });
  const { field: profile } = useController({ control, name: 'profile' });
  const { field: alertPrefs } = useController({ control, name: 'alertPrefs' });
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  const handleRemove = (id: number) => {
    removePlace(id);
    form.closeForm();
  };

  return (
    <PlaceFormLayout
      title={t(placeId === undefined ? 'places.add' : 'places.edit')}
      form={form}
    >
      <ScrollPage>
        <TextField
          label={t('places.label')}
          hint={t('places.labelHint')}
          error={labelState.error && t('places.labelTooLong')}
          value={label.value}
          onChangeText={label.onChange}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
        <RegionField value={region.value} onChange={region.onChange} />
        {place && place.region.id !== region.value.id && (
          <Notice icon="info-outline" text={t('region.changeNotice')} />
        )}
        <ProfileFields value={profile.value} onChange={profile.onChange} />
        <AlertPrefsFields
          title={t('settings.notifications')}
          profile={profile.value}
          value={alertPrefs.value}
          onChange={alertPrefs.onChange}
        />
        {place && places.length > 1 && (
          <ListSection>
            <ListRow
              label={t('places.remove')}
              color="danger"
              onPress={() => setIsConfirmingRemoval(true)}
            />
          </ListSection>
        )}
      </ScrollPage>
      {place && (
        <ConfirmModal
          title={t('places.removeTitle', {
            name: formatPlaceName(place, locale),
          })}
          text={t('places.removeText')}
          confirmLabel={t('places.remove')}
          isVisible={isConfirmingRemoval}
          onConfirm={() => handleRemove(place.id)}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </PlaceFormLayout>
  );
};
