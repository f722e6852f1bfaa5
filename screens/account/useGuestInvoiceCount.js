import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useToast } from '../../hooks/useToast.js';
import { countGuestInvoices } from '../../store/account/thunks.js';

/** Returns how many invoices were saved on this phone while signed out, or null until they are counted. */
export function useGuestInvoiceCount() {
  const dispatch = useDispatch();
  const { showError } = useToast();
  const [count, setCount] = useState(null);

  useFocusEffect(
    useCallback(() => {
      dispatch(countGuestInvoices()).then(setCount, showError);
    }, [dispatch, showError]),
  );
  return count;
}
