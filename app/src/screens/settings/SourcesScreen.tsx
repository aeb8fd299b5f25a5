import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { CardList } from '../../components/common/CardList';
import { ExternalLink } from '../../components/common/ExternalLink';
import { LoadStatus } from '../../components/common/LoadStatus';
import { ScreenLayout } from '../../components/navigation/ScreenLayout';
import { useSources } from '../../hooks/useFeedQueries';
import { useLocale } from '../../contexts/LocaleContext';

export const SourcesScreen = () => {
  const { t } = useLocale();
  const { data: sources, isError, retry } = useSources();
  return (
    <ScreenLayout title={t('about.sourcesTitle')}>
      <CardList
        data={sources}
        ListHeaderComponent={
          <AppText color="textMuted">{t('about.sourcesIntro')}</AppText>
        }
        ListEmptyComponent={<LoadStatus isError={isError} onRetry={retry} />}
        renderItem={({ item: source }) => (
          <Card title={source.name}>
            <AppText variant="secondary" color="textMuted">
              {source.credit}
            </AppText>
            <ExternalLink label={source.publisher} url={source.link} />
            <ExternalLink
              label={t('about.licence', { licence: source.licence })}
              url={source.licenceLink}
            />
          </Card>
        )}
      />
    </ScreenLayout>
  );
};
