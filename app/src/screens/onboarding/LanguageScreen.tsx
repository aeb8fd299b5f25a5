import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { RadioGroup } from '../../components/forms/RadioGroup';
import { HeroLayout } from '../../components/navigation/HeroLayout';
import { StepHeading } from '../../components/navigation/StepHeading';
import { useLanguageChoice } from '../../hooks/useLanguageChoice';
import { useLocale } from '../../contexts/LocaleContext';
import type { OnboardingScreenProps } from '../../types/navigation.types';

export const LanguageScreen = ({
  navigation,
}: OnboardingScreenProps<'Language'>) => {
  const { t } = useLocale();
  const languageChoice = useLanguageChoice();
  // The device's language comes first, so that its tick is in view.
  const [choices] = useState(() => [
    ...languageChoice.choices.filter(
      ({ value }) => value === languageChoice.value,
    ),
    ...languageChoice.choices.filter(
      ({ value }) => value !== languageChoice.value,
    ),
  ]);
  return (
    <HeroLayout
      hero={{ title: 'Tidemark', subtitle: t('common.tagline') }}
      footer={
        <Button
          label={t('common.next')}
          onPress={() => navigation.navigate('Disclaimer')}
        />
      }
    >
      <StepHeading step={1} title={t('onboarding.languageTitle')} />
      <RadioGroup {...languageChoice} choices={choices} />
    </HeroLayout>
  );
};
