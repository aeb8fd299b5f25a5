import { useState } from 'react';

/** Props for a RefreshControl that spins only for the user's own pull. */
export const useRefresh = (refresh: () => Promise<unknown>) => {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = async () => {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  };
  return { refreshing, onRefresh };
};
