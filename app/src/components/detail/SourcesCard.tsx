import { View } from 'react-native';
import type { PersonalRisk } from '../../domain/personalRisk';
import { listSourcesOf } from '../../domain/sources';
import { useSources } from '../../hooks/useFeedQueries';
import { useLocale } from '../../contexts/LocaleContext';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ExternalLink } from '../common/ExternalLink';
import { TextButton } from '../common/TextButton';

interface SourcesCardProps {
  risk: PersonalRisk;
  onOpenMethod(): void;
}

export const SourcesCard = ({ risk, onOpenMethod }: SourcesCardProps) => {
  const { t } = useLocale();
  const { data: sources, isError } = useSources();
  return (
    <Card title={t('detail.sourcesTitle')}>
      {!sources && (
        <AppText color="textMuted">
          {t(isError ? 'detail.sourcesUnavailable' : 'common.loading')}
        </AppText>
      )}
      {listSourcesOf([risk], sources ?? []).map(source => (
        <View key={source.id}>
          <ExternalLink label={source.name} url={source.link} />
          <AppText variant="secondary" color="textMuted">
            {source.publisher}
          </AppText>
        </View>
      ))}
      <TextButton label={t('article.method.title')} onPress={onOpenMethod} />
    </Card>
  );
};
