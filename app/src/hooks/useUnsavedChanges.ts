import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Intercepts leaving a form with unsaved changes, so that the screen can ask first. */
export const useUnsavedChanges = (isDirty: boolean) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(isDirty && !isClosing, ({ data }) => {
    // A deep link's reset is dropped without asking: a sheet may be open, and
    // iOS cannot present a second modal from the same screen.
    if (data.action.type !== 'RESET') {
      setBlockedAction(data.action);
    }
  });
  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  return {
    /** Leaves without asking, after a save. */
    closeForm: () => setIsClosing(true),
    discardPrompt: {
      isVisible: blockedAction !== null,
      onCancel: () => setBlockedAction(null),
      onConfirm: () => {
        setBlockedAction(null);
        if (blockedAction) {
          navigation.dispatch(blockedAction);
        }
      },
    },
  };
};
