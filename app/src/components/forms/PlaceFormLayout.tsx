import type { PropsWithChildren } from 'react';
import { useLocale } from '../../contexts/LocaleContext';
import type { PlaceForm } from '../../hooks/usePlaceForm';
import { Button } from '../common/Button';
import { ConfirmModal } from '../modals/ConfirmModal';
import { ScreenLayout } from '../navigation/ScreenLayout';

interface PlaceFormLayoutProps extends PropsWithChildren {
  title: string;
  form: PlaceForm;
}

export const PlaceFormLayout = ({
  title,
  form,
  children,
}: PlaceFormLayoutProps) => {
  const { t } = useLocale();
  return (
    <ScreenLayout
      title={title}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={!form.canSave}
          onPress={form.save}
        />
      }
    >
      {children}
      <ConfirmModal
        {...form.discardPrompt}
        title={t('places.discardTitle')}
        text={t('places.discardText')}
        confirmLabel={t('places.discard')}
      />
    </ScreenLayout>
  );
};
