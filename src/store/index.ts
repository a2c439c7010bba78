import { configureStore } from "@reduxjs/toolkit";
import { useDispatch, useSelector } from "react-redux";

import type { Services } from "../core/services";
import { baseApi } from "../shared/api/baseApi";
import type { ThunkExtra } from "../shared/api/baseQuery";
import { TokenManager } from "../shared/api/tokenManager";
import { evictionMiddleware, retentionMiddleware } from "./cacheMiddleware";
import { rootReducer, type RootState } from "./rootReducer";
import { endSession } from "./sessionThunks";

export function createStore(services: Services) {
  const extraArgument: ThunkExtra = {
    services,
    tokenManager: new TokenManager(services, () => void store.dispatch(endSession("expired"))),
  };
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both development checks walk the whole API cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(retentionMiddleware, evictionMiddleware, baseApi.middleware),
    // The default batches on animation frames, which stop while the app records in the background.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: "tick" } }),
  });
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore["dispatch"];
export type { RootState };

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
