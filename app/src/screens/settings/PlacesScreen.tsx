import { AppText } from '../../components/common/AppText';
import { ListRow } from '../../components/common/ListRow';
import { ListSection } from '../../components/common/ListSection';
import { AddPlaceButton } from '../../components/forms/AddPlaceButton';
import { ScreenLayout } from '../../components/navigation/ScreenLayout';
import { ScrollPage } from '../../components/navigation/ScrollPage';
import { useLocale } from '../../contexts/LocaleContext';
import { usePlaces } from '../../hooks/usePlaces';
import { formatPlaceDetails, formatPlaceName } from '../../text/riskText';
import type { MainScreenProps } from '../../types/navigation.types';

export const PlacesScreen = ({ navigation }: MainScreenProps<'Places'>) => {
  const locale = useLocale();
  const { places } = usePlaces();
  return (
    <ScreenLayout title={locale.t('places.title')}>
      <ScrollPage>
        <AppText color="textMuted">{locale.t('places.intro')}</AppText>
        <ListSection>
          {places.map(place => (
            <ListRow
              key={place.id}
              label={formatPlaceName(place, locale)}
              value={formatPlaceDetails(place, locale)}
              onPress={() =>
                navigation.navigate('EditPlace', { placeId: place.id })
              }
            />
          ))}
        </ListSection>
        <AddPlaceButton onPress={() => navigation.navigate('EditPlace', {})} />
      </ScrollPage>
    </ScreenLayout>
  );
};
