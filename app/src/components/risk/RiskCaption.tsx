import { View } from 'react-native';
import type { PersonalRisk } from '../../domain/personalRisk';
import type { Place } from '../../domain/place';
import { useLocale } from '../../contexts/LocaleContext';
import { formatHeldNote, formatRiskCaption } from '../../text/riskText';
import { AppText } from '../common/AppText';

export const RiskCaption = ({
  risk,
  place,
}: {
  risk: PersonalRisk;
  place: Place;
}) => {
  const locale = useLocale();
  const heldNote = formatHeldNote(risk, locale);
  return (
    <View>
      <AppText variant="secondary" color="textMuted">
        {formatRiskCaption(risk, place, locale)}
      </AppText>
      {heldNote && <AppText variant="secondaryStrong">{heldNote}</AppText>}
    </View>
  );
};
