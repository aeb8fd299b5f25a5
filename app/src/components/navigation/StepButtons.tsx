import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext';
import { layout } from '../../theme/layout';
import { Button } from '../common/Button';

interface StepButtonsProps {
  onNext(): void;
  isNextDisabled?: boolean;
}

export const StepBackButton = () => {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Button
      variant="outlined"
      label={t('common.back')}
      onPress={navigation.goBack}
      style={layout.grow}
    />
  );
};

export const StepButtons = ({ onNext, isNextDisabled }: StepButtonsProps) => {
  const { t } = useLocale();
  return (
    <View style={layout.wrapRow}>
      <StepBackButton />
      <Button
        label={t('common.next')}
        onPress={onNext}
        isDisabled={isNextDisabled}
        style={styles.next}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  next: { flexGrow: 4 },
});
