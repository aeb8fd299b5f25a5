import { useLocale } from '../../contexts/LocaleContext';
import { usePlaces } from '../../hooks/usePlaces';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

export const AddPlaceButton = ({ onPress }: { onPress(): void }) => {
  const { t } = useLocale();
  const { canAddPlace } = usePlaces();
  return canAddPlace ? (
    <Button variant="outlined" label={t('places.add')} onPress={onPress} />
  ) : (
    <Notice icon="info-outline" text={t('places.full')} />
  );
};
