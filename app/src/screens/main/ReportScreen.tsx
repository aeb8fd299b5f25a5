import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ScreenLayout } from '../../components/navigation/ScreenLayout';
import { ScrollPage } from '../../components/navigation/ScrollPage';
import { ReportCard } from '../../components/outbreaks/ReportCard';
import { useLocale } from '../../contexts/LocaleContext';
import type { MainScreenProps } from '../../types/navigation.types';

export const ReportScreen = ({
  navigation,
  route,
}: MainScreenProps<'Report'>) => {
  const { t } = useLocale();
  const { report } = route.params;
  const { sourceUrl, sourceName } = report;
  return (
    <ScreenLayout title={t('outbreaks.reportTitle')}>
      <ScrollPage>
        <ReportCard report={report} />
        {sourceUrl && (
          <>
            <Button
              label={t('outbreaks.openSource')}
              onPress={() =>
                navigation.navigate('SourcePage', {
                  url: sourceUrl,
                  title: sourceName,
                })
              }
            />
            <AppText variant="secondary" color="textMuted" isCentered>
              {t('outbreaks.openSourceNote')}
            </AppText>
          </>
        )}
      </ScrollPage>
    </ScreenLayout>
  );
};
