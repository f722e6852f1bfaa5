import { createContext, use, useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { BottomSheet } from './BottomSheet.js';
import { DiscardDialog } from './DiscardDialog.js';

const SetIsDirtyContext = createContext(null);

/** Tells the enclosing `FormSheet` whether the form of the react-hook-form `control` has unsaved input. */
export function useSheetDiscardGuard(control) {
  const setIsDirty = use(SetIsDirtyContext);
  const { isDirty } = useFormState({ control });
  useEffect(() => {
    setIsDirty(isDirty);
    return () => setIsDirty(false);
  }, [isDirty, setIsDirty]);
}

/** A `BottomSheet` that asks before it closes over the unsaved input of a child that calls `useSheetDiscardGuard`. */
export function FormSheet({ onClose, children, ...sheetProps }) {
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  function openDialog() {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  function discardInput() {
    setIsConfirming(false);
    onClose();
  }

  return (
    <>
      <BottomSheet isForm onClose={isDirty ? openDialog : onClose} {...sheetProps}>
        <SetIsDirtyContext value={setIsDirty}>{children}</SetIsDirtyContext>
      </BottomSheet>
      <DiscardDialog isVisible={isConfirming} onConfirm={discardInput} onCancel={() => setIsConfirming(false)} />
    </>
  );
}
