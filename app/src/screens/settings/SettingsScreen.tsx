import { useState } from 'react';
import { ListRow } from '../../components/common/ListRow';
import { ListSection } from '../../components/common/ListSection';
import { PermissionNotice } from '../../components/common/PermissionNotice';
import { AlertPrefsFields } from '../../components/forms/AlertPrefsFields';
import { PreferenceFields } from '../../components/forms/PreferenceFields';
import { ConfirmModal } from '../../components/modals/ConfirmModal';
import { ScreenLayout } from '../../components/navigation/ScreenLayout';
import { ScrollPage } from '../../components/navigation/ScrollPage';
import { useRuntime } from '../../contexts/RuntimeContext';
import { isProfileEmpty } from '../../domain/profile';
import { useLocale } from '../../contexts/LocaleContext';
import { useActivePlace, usePlaces } from '../../hooks/usePlaces';
import { useEntitlement } from '../../hooks/useEntitlement';
import { formatPlaceName } from '../../text/riskText';
import type { MainScreenProps } from '../../types/navigation.types';

export const SettingsScreen = ({ navigation }: MainScreenProps<'Settings'>) => {
  const locale = useLocale();
  const { t, formatName, formatPair } = locale;
  const { deleteLocalData } = useRuntime();
  const place = useActivePlace();
  const { places, updatePlace } = usePlaces();
  const { state, trialDaysLeft } = useEntitlement();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const placeName =
    places.length > 1 || place.label ? formatPlaceName(place, locale) : null;

  return (
    <ScreenLayout tab="Settings" title={t('settings.title')}>
      <ScrollPage>
        <ListSection title={placeName ?? t('settings.you')}>
          <ListRow
            label={t('region.title')}
            value={formatName(place.region.name)}
            onPress={() => navigation.navigate('EditRegion')}
          />
          <ListRow
            label={t('profile.title')}
            value={t(
              isProfileEmpty(place.profile)
                ? 'settings.profileUnset'
                : 'settings.profileSet',
            )}
            onPress={() => navigation.navigate('EditProfile')}
          />
          <ListRow
            label={t('places.title')}
            value={String(places.length)}
            onPress={() => navigation.navigate('Places')}
          />
        </ListSection>
        <AlertPrefsFields
          title={
            placeName
              ? formatPair(t('settings.notifications'), placeName)
              : t('settings.notifications')
          }
          profile={place.profile}
          value={place.alertPrefs}
          onChange={alertPrefs => updatePlace(place.id, { alertPrefs })}
        />
        <PermissionNotice />
        <PreferenceFields />
        <ListSection>
          <ListRow
            label={t('billing.title')}
            value={t(`billing.state.${state}`, { count: trialDaysLeft })}
            onPress={() => navigation.navigate('Subscription')}
          />
          <ListRow
            label={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
          <ListRow
            label={t('settings.deleteAll')}
            color="danger"
            onPress={() => setIsConfirmingDelete(true)}
          />
        </ListSection>
      </ScrollPage>
      <ConfirmModal
        title={t('settings.deleteTitle')}
        text={t('settings.deleteText')}
        confirmLabel={t('settings.delete')}
        isVisible={isConfirmingDelete}
        onConfirm={deleteLocalData}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </ScreenLayout>
  );
};
