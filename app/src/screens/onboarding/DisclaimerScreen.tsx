import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { DisclaimerPoints } from '../../components/common/DisclaimerPoints';
import { OptionRow } from '../../components/forms/OptionRow';
import { HeroLayout } from '../../components/navigation/HeroLayout';
import { StepButtons } from '../../components/navigation/StepButtons';
import { StepHeading } from '../../components/navigation/StepHeading';
import { useLocale } from '../../contexts/LocaleContext';
import type { OnboardingValues } from '../../domain/formSchemas';
import { layout } from '../../theme/layout';
import type { OnboardingScreenProps } from '../../types/navigation.types';

/** The tick box scrolls with the text, so that it cannot be reached without passing it. */
export const DisclaimerScreen = ({
  navigation,
}: OnboardingScreenProps<'Disclaimer'>) => {
  const { t } = useLocale();
  const { field } = useController<OnboardingValues, 'disclaimerAccepted'>({
    name: 'disclaimerAccepted',
  });
  return (
    <HeroLayout hero={{ title: 'Tidemark', subtitle: t('common.tagline') }}>
      <StepHeading step={2} title={t('onboarding.disclaimerTitle')} />
      <DisclaimerPoints />
      <View style={layout.grow} />
      <OptionRow
        role="checkbox"
        label={t('onboarding.understand')}
        isSelected={field.value}
        onPress={() => field.onChange(!field.value)}
      />
      <StepButtons
        isNextDisabled={!field.value}
        onNext={() => navigation.navigate('Region')}
      />
    </HeroLayout>
  );
};
