import { useLanguageChoice } from '../../hooks/useLanguageChoice';
import { useLocale } from '../../contexts/LocaleContext';
import { usePlaces } from '../../hooks/usePlaces';
import { usePreferences } from '../../hooks/usePreferences';
import { formatPlaceName } from '../../text/riskText';
import { ListSection } from '../common/ListSection';
import { ChoiceRow } from './ChoiceRow';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
const THEMES = ['system', 'light', 'dark'] as const;

export const PreferenceFields = () => {
  const locale = useLocale();
  const { t, formatWeekday } = locale;
  const { theme, recapDay, updatePreferences } = usePreferences();
  const { places, widgetPlace, setWidgetPlace } = usePlaces();
  const languageChoice = useLanguageChoice();
  return (
    <ListSection title={t('settings.app')}>
      <ChoiceRow
        label={t('settings.recapDay')}
        choices={WEEKDAYS_FROM_MONDAY.map(value => ({
          value,
          label: formatWeekday(value),
        }))}
        value={recapDay}
        onChange={value => updatePreferences({ recapDay: value })}
      />
      <ChoiceRow {...languageChoice} />
      <ChoiceRow
        label={t('settings.appearance')}
        choices={THEMES.map(value => ({
          value,
          label: t(`settings.theme.${value}`),
        }))}
        value={theme}
        onChange={value => updatePreferences({ theme: value })}
      />
      {places.length > 1 && widgetPlace && (
        <ChoiceRow
          label={t('settings.widget')}
          choices={places.map(place => ({
            value: place.id,
            label: formatPlaceName(place, locale),
          }))}
          value={widgetPlace.id}
          onChange={setWidgetPlace}
        />
      )}
    </ListSection>
  );
};
