import { useController } from 'react-hook-form';
import { ProfileFields } from '../../components/forms/ProfileFields';
import { HeroLayout } from '../../components/navigation/HeroLayout';
import { StepButtons } from '../../components/navigation/StepButtons';
import { StepHeading } from '../../components/navigation/StepHeading';
import type { OnboardingValues } from '../../domain/formSchemas';
import { useLocale } from '../../contexts/LocaleContext';
import type { OnboardingScreenProps } from '../../types/navigation.types';

export const ProfileScreen = ({
  navigation,
}: OnboardingScreenProps<'Profile'>) => {
  const { t } = useLocale();
  const { field } = useController<OnboardingValues, 'profile'>({
    name: 'profile',
  });
  return (
    <HeroLayout
      footer={<StepButtons onNext={() => navigation.navigate('Permission')} />}
    >
      <StepHeading step={4} title={t('onboarding.profileTitle')} />
      <ProfileFields value={field.value} onChange={field.onChange} />
    </HeroLayout>
  );
};
