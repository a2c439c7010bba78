import type { ParseKeys } from "i18next";

import { i18n } from "../../core/i18n";
import { en } from "../../core/i18n/locales/en";
import type { HistoryChange, HistoryEntry, SubjectType } from "../../shared/api/generated";
import { formatDate, formatDateTime, formatTimecode } from "../../shared/utils/dates";

type Value = NonNullable<HistoryChange["new"]>;

/** The summary already states these, or they are internal. */
const HIDDEN_FIELDS = ["participant", "version", "score"];
/** The server returns changes in no useful order, so they follow the order of their labels. */
const FIELD_ORDER = Object.keys(en.history.fields);
const REFERENCE_FIELDS = ["meeting", "parent", "parentTask"];
const UNQUOTED_FIELDS = ["assignee", "reviewer", "owner", "participants", "email", "link", "code"];
const STATUS_KEY_PREFIXES: Partial<Record<SubjectType, string>> = {
  meeting: "history.meetingStatuses",
  task: "tasks.statuses",
  risk: "risks.statuses",
};

/** Translates a key that contains a server value, which an older app may not know. */
function translateWithFallback(key: string, fallbackKey: ParseKeys, values: object = {}): string {
  return i18n.t(i18n.exists(key) ? (key as ParseKeys) : fallbackKey, { replace: values });
}

function translateEnum(keyPrefix: string | undefined, value: Value): string {
  return translateWithFallback(`${keyPrefix}.${value}`, "history.values.other");
}

function formatValue(subjectType: SubjectType, field: string, value: Value): string {
  if (Array.isArray(value)) {
    return value.map((element) => formatValue(subjectType, field, element)).join(", ");
  }
  const text = String(value);
  switch (field) {
    case "status":
      return translateEnum(STATUS_KEY_PREFIXES[subjectType], value);
    case "priority":
      return translateEnum("tasks.priorities", value);
    case "role":
      return translateEnum("admin.roles", value);
    case "attendance":
      return translateEnum("history.attendance", value);
    case "active":
      return value ? i18n.t("history.values.active") : i18n.t("admin.status.inactive");
    case "start":
    case "end":
      return formatDateTime(text);
    case "dueDate":
      return formatDate(text);
    case "durationSec":
      return formatTimecode(Number(value));
  }
  if (typeof value === "boolean") return i18n.t(value ? "history.values.on" : "history.values.off");
  if (typeof value === "number" || UNQUOTED_FIELDS.includes(field)) return text;
  return text === ""
    ? i18n.t("history.values.restricted")
    : i18n.t("history.values.quoted", { text });
}

/** An empty reference is a record that the reader may not see; any other empty value is absent. */
function hasValue(field: string, value: HistoryChange["new"]): value is Value {
  return value !== null && (String(value) !== "" || REFERENCE_FIELDS.includes(field));
}

/** Returns the elements of `names` that `otherNames` lacks. Two members can share a name. */
function subtractNames(names: string[], otherNames: string[]): string[] {
  const remainingNames = [...names];
  for (const name of otherNames) {
    const index = remainingNames.indexOf(name);
    if (index >= 0) remainingNames.splice(index, 1);
  }
  return remainingNames;
}

function describeParticipants(change: HistoryChange): string[] {
  const oldNames = Array.isArray(change.old) ? change.old : [];
  const newNames = Array.isArray(change.new) ? change.new : [];
  const namesByKey = [
    ["participantsAdded", subtractNames(newNames, oldNames)],
    ["participantsRemoved", subtractNames(oldNames, newNames)],
  ] as const;
  return namesByKey
    .filter(([, names]) => names.length > 0)
    .map(([key, names]) => i18n.t(`history.changes.${key}`, { names: names.join(", ") }));
}

function describeChange({ subjectType, action }: HistoryEntry, change: HistoryChange): string[] {
  if (change.field === "participants") return describeParticipants(change);
  const field = translateWithFallback(`history.fields.${change.field}`, "history.otherField");
  const [oldValue, newValue] = [change.old, change.new].map((value) =>
    hasValue(change.field, value) ? formatValue(subjectType, change.field, value) : undefined,
  );
  if (oldValue && newValue)
    return [i18n.t("history.changes.changed", { field, oldValue, newValue })];
  if (action !== "updated") {
    return [i18n.t("common.labelledValue", { label: field, value: newValue ?? oldValue })];
  }
  return newValue
    ? [i18n.t("history.changes.set", { field, newValue })]
    : [i18n.t("history.changes.cleared", { field, oldValue })];
}

/** Returns one sentence for each changed field. */
export function describeChanges(entry: HistoryEntry): string[] {
  return entry.changes
    .filter(({ field }) => !HIDDEN_FIELDS.includes(field))
    .sort((first, second) => FIELD_ORDER.indexOf(first.field) - FIELD_ORDER.indexOf(second.field))
    .flatMap((change) => describeChange(entry, change));
}

/** Returns the sentence that says who did what. */
export function summariseEntry({ actor, action, subjectType, changes }: HistoryEntry): string {
  const score = changes.find(({ field }) => field === "score");
  const values = {
    actor: actor?.name ?? i18n.t("history.system"),
    participant: changes.find(({ field }) => field === "participant")?.new,
    oldScore: score?.old,
    newScore: score?.new,
  };
  if (score?.old) {
    const isRaised = Number(score.new) > Number(score.old);
    return i18n.t(isRaised ? "history.scoreRaised" : "history.scoreLowered", values);
  }
  return translateWithFallback(
    `history.actions.${subjectType}.${action}`,
    "history.otherAction",
    values,
  );
}
