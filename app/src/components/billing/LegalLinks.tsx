import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext';
import { layout } from '../../theme/layout';
import type { MainNavigation } from '../../types/navigation.types';
import { TextButton } from '../common/TextButton';

const LEGAL_ARTICLES = ['terms', 'privacy'] as const;

export const LegalLinks = ({ children }: PropsWithChildren) => {
  const { t } = useLocale();
  const navigation = useNavigation<MainNavigation>();
  return (
    <View style={[layout.wrapRow, styles.links]}>
      {LEGAL_ARTICLES.map(article => (
        <TextButton
          key={article}
          label={t(`article.${article}.title`)}
          onPress={() => navigation.navigate('Article', { article })}
        />
      ))}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  links: { justifyContent: 'space-evenly' },
});
