import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import Toast from 'react-native-toast-message';
import { placeSchema } from '../domain/formSchemas';
import {
  DEFAULT_ALERT_PREFS,
  type Place,
  type PlaceDraft,
} from '../domain/place';
import { EMPTY_PROFILE } from '../domain/profile';
import { useLocale } from '../contexts/LocaleContext';
import { usePlaces } from './usePlaces';
import { useUnsavedChanges } from './useUnsavedChanges';

export type PlaceForm = ReturnType<typeof usePlaceForm>;

/** Edits `place`, or adds a new one when it is undefined. */
export const usePlaceForm = (place: Place | undefined) => {
  const { t } = useLocale();
  const { addPlace, updatePlace } = usePlaces();
  // A notification tap can change the active place while the form is open.
  const [placeId] = useState(place?.id);
  const { control, handleSubmit, formState } = useForm<PlaceDraft>({
    resolver: yupResolver(placeSchema),
    mode: 'onChange',
    defaultValues: {
      label: place?.label ?? '',
      region: place?.region,
      profile: place?.profile ?? EMPTY_PROFILE,
      alertPrefs: place?.alertPrefs ?? DEFAULT_ALERT_PREFS,
    },
  });
  const { isDirty, isValid, isSubmitting, isSubmitSuccessful } = formState;
  const { closeForm, discardPrompt } = useUnsavedChanges(isDirty);

  const save = handleSubmit(draft => {
    if (placeId === undefined) {
      addPlace(draft);
    } else {
      updatePlace(placeId, draft);
    }
    Toast.show({ text1: t('common.saved') });
    closeForm();
  });

  return {
    control,
    save,
    canSave: isValid && !isSubmitting && !isSubmitSuccessful,
    closeForm,
    discardPrompt,
  };
};
