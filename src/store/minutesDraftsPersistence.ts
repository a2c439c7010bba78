import AsyncStorage from "@react-native-async-storage/async-storage";

import { type MinutesDraft, minutesDraftsSlice } from "./minutesDraftsSlice";

interface PersistedDrafts {
  drafts: Record<string, MinutesDraft>;
}

/** The drafts of the last read or write, so that a keystroke rewrites only its own draft. */
let storedDrafts: PersistedDrafts["drafts"] = {};

async function readDrafts(storageKey: string): Promise<PersistedDrafts> {
  storedDrafts = {};
  const prefix = `${storageKey}/`;
  const entryKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const drafts: PersistedDrafts["drafts"] = {};
  for (const entryKey of entryKeys) {
    // An unreadable entry stays in storage, and does not hide the others.
    const json = await AsyncStorage.getItem(entryKey).catch(() => null);
    if (json) drafts[entryKey.slice(prefix.length)] = JSON.parse(json) as MinutesDraft;
  }
  storedDrafts = drafts;
  return { drafts };
}

async function writeDrafts(storageKey: string, { drafts }: PersistedDrafts): Promise<void> {
  const changedKeys = Object.keys({ ...storedDrafts, ...drafts }).filter(
    (draftKey) => drafts[draftKey] !== storedDrafts[draftKey],
  );
  storedDrafts = drafts;
  await Promise.all(
    changedKeys.map((draftKey) =>
      draftKey in drafts
        ? AsyncStorage.setItem(`${storageKey}/${draftKey}`, JSON.stringify(drafts[draftKey]))
        : AsyncStorage.removeItem(`${storageKey}/${draftKey}`),
    ),
  );
}

/** Stores each draft in its own entry, because Android cannot read an entry over about 2 MB. */
export const minutesDraftsPersistConfig = {
  key: minutesDraftsSlice.name,
  storage: {
    getItem: readDrafts,
    setItem: writeDrafts,
    removeItem: (storageKey: string) => writeDrafts(storageKey, { drafts: {} }),
  },
  whitelist: ["drafts"],
  serialize: false,
  deserialize: false,
  timeout: 0,
};
