import { Linking } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext';
import { layout } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ExternalLinkProps {
  label: string;
  /** Null shows `label` as plain text. */
  url: string | null;
}

export const ExternalLink = ({ label, url }: ExternalLinkProps) => {
  const { t } = useLocale();
  if (url === null) {
    return <AppText>{label}</AppText>;
  }
  return (
    <Touchable
      role="link"
      accessibilityHint={t('common.opensBrowser')}
      onPress={() => Linking.openURL(url)}
      style={layout.tightRow}
    >
      <AppText color="primary">{label}</AppText>
      <Icon name="open-in-new" size={18} color="primary" />
    </Touchable>
  );
};
