import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { ErrorState, StaleDataBanner } from "./ErrorState";
import { getVisibleData, hasQueryFailed, type QueryResult, useRefreshControl } from "./queryState";
import { ScrollContent } from "./ScrollContent";
import { DetailSkeleton, ListSkeleton } from "./Skeleton";

interface QuerySectionProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

interface QueryViewProps<Data> extends QuerySectionProps<Data> {
  /** Set it to false where `children` scroll themselves. */
  isScrollable?: boolean;
  /** Adds the page gutter and the gap between children. */
  isPadded?: boolean;
  contentContainerStyle?: StyleProp<ViewStyle>;
}

/** The body of a page that shows one query: its loading, error and loaded states. */
export function QueryView<Data>({
  query,
  skeleton = <DetailSkeleton />,
  isScrollable = true,
  isPadded,
  contentContainerStyle,
  children,
}: QueryViewProps<Data>) {
  const refreshControl = useRefreshControl(query.refetch);
  const data = getVisibleData(query);
  const hasFailed = hasQueryFailed(query);

  if (data === undefined) {
    return (
      <ScrollContent isPadded={false}>
        {hasFailed ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton}
      </ScrollContent>
    );
  }
  return (
    <>
      {hasFailed && <StaleDataBanner onRetry={query.refetch} />}
      {isScrollable ? (
        <ScrollContent
          refreshControl={refreshControl}
          isPadded={isPadded}
          contentContainerStyle={contentContainerStyle}
        >
          {children(data)}
        </ScrollContent>
      ) : (
        children(data)
      )}
    </>
  );
}

/** One section of a page that has a query of its own. */
export function QuerySection<Data>({
  query,
  skeleton = <ListSkeleton rowCount={2} />,
  children,
}: QuerySectionProps<Data>) {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return hasQueryFailed(query) ? (
    <ErrorState error={query.error} onRetry={query.refetch} isCompact />
  ) : (
    skeleton
  );
}
