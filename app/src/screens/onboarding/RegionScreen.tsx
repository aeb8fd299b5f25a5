import { useController } from 'react-hook-form';
import { RegionPicker } from '../../components/forms/RegionPicker';
import { HeroLayout } from '../../components/navigation/HeroLayout';
import { StepButtons } from '../../components/navigation/StepButtons';
import { StepHeading } from '../../components/navigation/StepHeading';
import type { OnboardingValues } from '../../domain/formSchemas';
import { useLocale } from '../../contexts/LocaleContext';
import type { OnboardingScreenProps } from '../../types/navigation.types';

export const RegionScreen = ({
  navigation,
}: OnboardingScreenProps<'Region'>) => {
  const { t } = useLocale();
  const { field } = useController<Partial<OnboardingValues>, 'region'>({
    name: 'region',
  });
  return (
    <HeroLayout
      isList
      footer={
        <StepButtons
          isNextDisabled={!field.value}
          onNext={() => navigation.navigate('Profile')}
        />
      }
    >
      <RegionPicker
        background="surface"
        heading={<StepHeading step={3} title={t('onboarding.regionTitle')} />}
        value={field.value}
        onChange={field.onChange}
      />
    </HeroLayout>
  );
};
