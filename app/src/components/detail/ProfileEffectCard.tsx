import type { CurrentRisk } from '../../domain/personalRisk';
import type { Modifier } from '../../domain/modifiers';
import { getSubject, type Place } from '../../domain/place';
import { isProfileEmpty } from '../../domain/profile';
import { useLocale } from '../../contexts/LocaleContext';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { TextButton } from '../common/TextButton';
import { ValueRow } from '../common/ValueRow';

interface ProfileEffectCardProps {
  place: Place;
  risk: CurrentRisk;
  modifiers: Modifier[];
  onEditProfile(): void;
}

export const ProfileEffectCard = ({
  place,
  risk,
  modifiers,
  onEditProfile,
}: ProfileEffectCardProps) => {
  const { t, formatName } = useLocale();
  const editButton = (
    <TextButton label={t('detail.editProfile')} onPress={onEditProfile} />
  );
  if (modifiers.length === 0) {
    return (
      <Card title={t('profile.title')}>
        <AppText>
          {t(
            isProfileEmpty(place.profile)
              ? 'detail.noProfile'
              : 'detail.noEffect',
          )}
        </AppText>
        {editButton}
      </Card>
    );
  }
  return (
    <Card title={t(`detail.${getSubject(place)}.profileTitle`)}>
      <ValueRow
        label={t('detail.regionalScore', {
          region: formatName(place.region.name),
          level: t(`level.${risk.regionalLevel}`),
        })}
        value={risk.regionalScore}
      />
      {modifiers.map(({ reason, points }) => (
        <ValueRow
          key={reason}
          label={t(`profile.option.${reason}`)}
          value={`+${points}`}
        />
      ))}
      <ValueRow isTotal label={t('detail.personalScore')} value={risk.score} />
      <AppText variant="secondary" color="textMuted">
        {t('detail.profileRule')}
      </AppText>
      {editButton}
    </Card>
  );
};
