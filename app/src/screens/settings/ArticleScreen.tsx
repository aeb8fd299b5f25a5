import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { ScreenLayout } from '../../components/navigation/ScreenLayout';
import { ScrollPage } from '../../components/navigation/ScrollPage';
import { ARTICLE_SECTIONS } from '../../content/articles';
import { useLocale } from '../../contexts/LocaleContext';
import { layout } from '../../theme/layout';
import type { MainScreenProps } from '../../types/navigation.types';

export const ArticleScreen = ({ route }: MainScreenProps<'Article'>) => {
  const { t } = useLocale();
  const { article } = route.params;
  return (
    <ScreenLayout title={t(`article.${article}.title`)}>
      <ScrollPage>
        {ARTICLE_SECTIONS[article].map(([key, icon]) => (
          <Card key={key}>
            <View style={layout.row}>
              <Icon name={icon} color="primary" />
              <AppText role="heading" variant="heading">
                {t(`article.${key}.title`)}
              </AppText>
            </View>
            <AppText>{t(`article.${key}.text`)}</AppText>
          </Card>
        ))}
      </ScrollPage>
    </ScreenLayout>
  );
};
