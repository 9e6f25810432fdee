import { useState } from 'react';

/** The props of a pull-to-refresh control. It spins only for a refresh that the user asked for. */
export function usePull(refresh?: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    setRefreshing(true);
    void refresh?.().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
