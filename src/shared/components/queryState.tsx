import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useTheme } from "../../core/theme";
import { isUnavailableError } from "../api/errors";

/** The part of an RTK Query hook result that the query components read. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Returns the data that may be shown: cached data survives any error except a 403 or 404. */
export function getVisibleData<Data>(query: QueryResult<Data>): Data | undefined {
  return isUnavailableError(query.error) ? undefined : query.currentData;
}

/** RTK Query keeps `error` during a retry, when the loading state applies instead. */
export function hasQueryFailed(query: QueryResult<unknown>): boolean {
  return !!query.error && !query.isFetching;
}

/** Returns a `refreshControl` that spins for a pull only, not for background refetches. */
export function useRefreshControl(refetch: () => unknown): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    try {
      await refetch();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refresh()}
      tintColor={colors.textMuted}
      colors={[colors.text]}
      progressBackgroundColor={colors.overlay}
    />
  );
}
