import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconRow } from '../../components/common/IconRow';
import { ScreenLayout } from '../../components/navigation/ScreenLayout';
import { ScrollPage } from '../../components/navigation/ScrollPage';
import { listHelpRecommendations } from '../../domain/recommendations';
import { useLocale } from '../../contexts/LocaleContext';
import { usePlaceRisks } from '../../hooks/usePlaceRisks';
import { useActivePlace } from '../../hooks/usePlaces';

export const RecommendationsScreen = () => {
  const { t } = useLocale();
  const place = useActivePlace();
  const { overview } = usePlaceRisks(place);
  return (
    <ScreenLayout title={t('recommendations.title')}>
      <ScrollPage>
        <Card title={t('recommendations.helpTitle')}>
          {listHelpRecommendations(place.profile).map(({ id, icon }) => (
            <IconRow
              key={id}
              icon={icon}
              color="danger"
              text={t(`advice.${id}`)}
            />
          ))}
          <AppText variant="secondary" color="textMuted">
            {t('recommendations.helpNote')}
          </AppText>
        </Card>
        <Card title={t('recommendations.everyday')}>
          {overview?.recommendations.map(({ id, icon, authorities }) => (
            <IconRow
              key={id}
              icon={icon}
              text={t(`advice.${id}`)}
              note={t('recommendations.basis', { authorities })}
            />
          ))}
        </Card>
        <AppText variant="caption" color="textMuted" isCentered>
          {t('recommendations.note')}
        </AppText>
      </ScrollPage>
    </ScreenLayout>
  );
};
