import { View } from 'react-native';
import {
  AGE_BANDS,
  CONDITIONS,
  type Condition,
  type Profile,
} from '../../domain/profile';
import { useLocale } from '../../contexts/LocaleContext';
import { layout } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { OptionRow } from './OptionRow';
import { RadioGroup } from './RadioGroup';

interface ProfileFieldsProps {
  value: Profile;
  onChange(value: Profile): void;
}

export const ProfileFields = ({ value, onChange }: ProfileFieldsProps) => {
  const { t } = useLocale();
  const hasCondition = (condition: Condition) =>
    value.conditions.includes(condition);
  const toggleCondition = (toggled: Condition) =>
    onChange({
      ...value,
      conditions: CONDITIONS.filter(condition =>
        condition === toggled
          ? !hasCondition(condition)
          : hasCondition(condition),
      ),
    });

  return (
    <>
      <Notice icon="lock" tone="info" text={t('profile.intro')} />
      <AppText role="heading" variant="heading">
        {t('profile.age')}
      </AppText>
      <RadioGroup
        label={t('profile.age')}
        choices={[
          { value: null, label: t('profile.noAge') },
          ...AGE_BANDS.map(ageBand => ({
            value: ageBand,
            label: t(`profile.option.${ageBand}`),
          })),
        ]}
        value={value.ageBand}
        onChange={ageBand => onChange({ ...value, ageBand })}
      />
      <AppText role="heading" variant="heading">
        {t('profile.conditions')}
      </AppText>
      <View style={layout.stack}>
        {CONDITIONS.map(condition => (
          <OptionRow
            key={condition}
            role="checkbox"
            label={t(`profile.option.${condition}`)}
            isSelected={hasCondition(condition)}
            onPress={() => toggleCondition(condition)}
          />
        ))}
      </View>
    </>
  );
};
