import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../contexts/ThemeContext.js';

/** A `refreshControl` that spins until the promise of `onRefresh` settles. Android passes the list in `props`. */
export function PullToRefresh({ onRefresh, ...props }) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.secondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
