import type { PersonalRisk } from '../../domain/personalRisk';
import { useLocale } from '../../contexts/LocaleContext';
import { Notice } from '../common/Notice';

export const EarlySignalNotice = ({ risks }: { risks: PersonalRisk[] }) => {
  const { t, joinSentences } = useLocale();
  const sentences = risks
    .filter(risk => risk.current?.hasEarlySignal)
    .map(risk => t(`home.earlySignal.${risk.pathogen}`));
  if (sentences.length === 0) {
    return null;
  }
  return (
    <Notice
      icon="water-drop"
      tone="info"
      text={joinSentences([...sentences, t('home.earlySignal.caution')])}
    />
  );
};
