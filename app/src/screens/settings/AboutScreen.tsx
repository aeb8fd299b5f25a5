import { View } from 'react-native';
import { version } from '../../../package.json';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { DisclaimerPoints } from '../../components/common/DisclaimerPoints';
import { ListRow } from '../../components/common/ListRow';
import { ListSection } from '../../components/common/ListSection';
import { Logo } from '../../components/common/Logo';
import { ScreenLayout } from '../../components/navigation/ScreenLayout';
import { ScrollPage } from '../../components/navigation/ScrollPage';
import { useLocale } from '../../contexts/LocaleContext';
import { layout } from '../../theme/layout';
import type { MainScreenProps } from '../../types/navigation.types';

const ARTICLES = ['method', 'privacy', 'terms'] as const;

export const AboutScreen = ({ navigation }: MainScreenProps<'About'>) => {
  const { t } = useLocale();
  return (
    <ScreenLayout title={t('about.title')}>
      <ScrollPage>
        <View style={layout.row}>
          <Logo size={56} />
          <View style={layout.fill}>
            <AppText variant="headline">Tidemark</AppText>
            <AppText color="textMuted">
              {t('about.version', { version })}
            </AppText>
          </View>
        </View>
        <Card title={t('disclaimer.title')}>
          <DisclaimerPoints />
        </Card>
        <ListSection>
          {ARTICLES.map(article => (
            <ListRow
              key={article}
              label={t(`article.${article}.title`)}
              onPress={() => navigation.navigate('Article', { article })}
            />
          ))}
          <ListRow
            label={t('about.sourcesTitle')}
            onPress={() => navigation.navigate('Sources')}
          />
        </ListSection>
        <AppText variant="caption" color="textMuted" isCentered>
          {t('about.translationNote')}
        </AppText>
      </ScrollPage>
    </ScreenLayout>
  );
};
