interface MutationLifecycle<Result, Action> {
  dispatch: (action: Action) => unknown;
  queryFulfilled: Promise<{ data: Result }>;
}

/**
 * Builds an `onQueryStarted` that writes a mutation's result to the cache with `buildUpdate`. Until
 * the refetch ends, the page would offer outdated actions and its editor start from former values.
 */
export function cacheResult<Result, Action>(buildUpdate: (result: Result) => Action) {
  return async (_arg: unknown, { dispatch, queryFulfilled }: MutationLifecycle<Result, Action>) => {
    const result = await queryFulfilled.catch(() => undefined);
    if (result) dispatch(buildUpdate(result.data));
  };
}
