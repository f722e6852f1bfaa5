import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { DiscardDialog } from './DiscardDialog.js';

/** Asks before the user leaves a screen whose form, given by its react-hook-form `control`, has unsaved input. */
export function DiscardGuard({ control }) {
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function discardInput() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <DiscardDialog
      isVisible={blockedAction !== null}
      onConfirm={discardInput}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
