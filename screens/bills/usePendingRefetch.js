import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

const REFETCH_INTERVAL_MS = 5000;

/** Refetches `query` periodically while the screen is focused and one of `payments` is pending. */
export function usePendingRefetch({ refetch }, payments) {
  const hasPendingPayment = payments.some((payment) => payment?.status === 'submitted');

  useFocusEffect(
    useCallback(() => {
      if (!hasPendingPayment) return undefined;
      const intervalId = setInterval(() => refetch(), REFETCH_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }, [hasPendingPayment, refetch]),
  );
}
