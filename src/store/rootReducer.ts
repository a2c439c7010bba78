import AsyncStorage from "@react-native-async-storage/async-storage";
import { combineReducers, type Reducer } from "@reduxjs/toolkit";
import { persistReducer } from "redux-persist";

import { attachmentUploadsSlice } from "./attachmentUploadsSlice";
import { cachePersistConfig } from "./cachePersistence";
import { cacheReducer } from "./cacheReducer";
import { minutesDraftsPersistConfig } from "./minutesDraftsPersistence";
import { minutesDraftsSlice } from "./minutesDraftsSlice";
import { preferencesSlice } from "./preferencesSlice";
import { recorderSlice } from "./recorderSlice";
import { sessionSlice } from "./sessionSlice";
import { uploadsSlice } from "./uploadsSlice";

/** Persists `slice` under its own storage key: every field, or only `fieldNames`. */
function persistSlice<State>(
  slice: { name: string; reducer: Reducer<State> },
  fieldNames?: (keyof State & string)[],
) {
  // With a timeout, a slow read would rehydrate as empty and then overwrite the stored state.
  const config = { key: slice.name, storage: AsyncStorage, whitelist: fieldNames, timeout: 0 };
  return persistReducer(config, slice.reducer);
}

const combinedReducer = combineReducers({
  api: cacheReducer,
  attachmentUploads: attachmentUploadsSlice.reducer,
  minutesDrafts: persistReducer(minutesDraftsPersistConfig, minutesDraftsSlice.reducer),
  preferences: persistSlice(preferencesSlice),
  recorder: recorderSlice.reducer,
  session: persistSlice(sessionSlice, ["member"]),
  uploads: persistSlice(uploadsSlice, ["recordings"]),
});

export type RootState = ReturnType<typeof combinedReducer>;

export const rootReducer = persistReducer<RootState>(cachePersistConfig, combinedReducer);
