import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../domain/place';
import { useLocale } from '../../contexts/LocaleContext';
import { usePlaceRisks } from '../../hooks/usePlaceRisks';
import { useActivePlace, usePlaces } from '../../hooks/usePlaces';
import { formatPlaceDetails, formatPlaceName } from '../../text/riskText';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { AddPlaceButton } from '../forms/AddPlaceButton';
import { OptionRow } from '../forms/OptionRow';
import { SheetModal } from '../modals/SheetModal';
import { ScrollPage } from '../navigation/ScrollPage';
import { LevelBadge } from './LevelBadge';

interface PlacesModalProps {
  isVisible: boolean;
  onClose(): void;
  onAddPlace(): void;
}

const PlaceLevels = memo(({ place }: { place: Place }) => {
  const locale = useLocale();
  const { t } = locale;
  const details = formatPlaceDetails(place, locale);
  const { overview, isError } = usePlaceRisks(place);
  return (
    <View style={[layout.tightStack, styles.levels]}>
      {details && (
        <AppText variant="secondary" color="textMuted">
          {details}
        </AppText>
      )}
      {!overview && (
        <AppText color="textMuted">
          {t(isError ? 'status.connectTitle' : 'common.loading')}
        </AppText>
      )}
      {overview?.risks.map(({ pathogen, current }) => (
        <View key={pathogen} style={[layout.wrapRow, layout.spread]}>
          <AppText>{t(`pathogen.${pathogen}`)}</AppText>
          <LevelBadge level={current?.level ?? null} />
        </View>
      ))}
    </View>
  );
});

export const PlacesModal = ({
  isVisible,
  onClose,
  onAddPlace,
}: PlacesModalProps) => {
  const locale = useLocale();
  const activePlace = useActivePlace();
  const { places, setActivePlace } = usePlaces();
  const title = locale.t('places.title');

  const handleSelect = (place: Place) => {
    onClose();
    setActivePlace(place.id);
  };
  const handleAdd = () => {
    onClose();
    onAddPlace();
  };

  return (
    <SheetModal title={title} isVisible={isVisible} onClose={onClose}>
      <ScrollPage>
        <View role="radiogroup" aria-label={title} style={layout.stack}>
          {places.map(place => (
            <OptionRow
              key={place.id}
              role="radio"
              label={formatPlaceName(place, locale)}
              isSelected={place.id === activePlace.id}
              onPress={() => handleSelect(place)}
            >
              <PlaceLevels place={place} />
            </OptionRow>
          ))}
        </View>
        <AddPlaceButton onPress={handleAdd} />
      </ScrollPage>
    </SheetModal>
  );
};

const styles = StyleSheet.create({
  levels: { paddingBottom: SPACING.xs },
});
