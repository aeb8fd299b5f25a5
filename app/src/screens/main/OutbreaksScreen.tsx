import type { OutbreakReport } from '@tidemark/core';
import { useCallback } from 'react';
import { ScreenLayout } from '../../components/navigation/ScreenLayout';
import { ReportList } from '../../components/outbreaks/ReportList';
import { useLocale } from '../../contexts/LocaleContext';
import type { MainScreenProps } from '../../types/navigation.types';

export const OutbreaksScreen = ({
  navigation,
}: MainScreenProps<'Outbreaks'>) => {
  const { t } = useLocale();
  const handleOpen = useCallback(
    (report: OutbreakReport) => navigation.navigate('Report', { report }),
    [navigation],
  );
  return (
    <ScreenLayout tab="Outbreaks" title={t('outbreaks.title')}>
      <ReportList onOpen={handleOpen} />
    </ScreenLayout>
  );
};
