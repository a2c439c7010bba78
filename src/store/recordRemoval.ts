/**
 * Removal of one record from any response. It relies on ids being unique across tables and on the
 * API's field names, so that a new endpoint is covered without being listed here.
 */

type Fields = Record<string, unknown>;

/** The fields that copy another record's title, by the field that holds that record's id. */
const TITLE_FIELDS = { meetingId: "meetingTitle", parentTaskId: "parentTaskTitle" };

function isObject(value: unknown): value is Fields {
  return typeof value === "object" && value !== null;
}

/** True for the record itself, and for what is visible only through it, such as its decisions. */
export function belongsToRecord(value: unknown, recordId: string): boolean {
  if (!isObject(value)) return false;
  // A task or a risk has an access rule of its own and outlives its meeting.
  const isIndependent = "assigneeId" in value || "ownerId" in value;
  return (
    value.id === recordId ||
    value.subjectId === recordId ||
    (value.meetingId === recordId && !isIndependent)
  );
}

/** Mutates `value`: removes the record from each list, and nulls each reference to it. */
export function removeRecord(value: unknown, recordId: string): void {
  if (Array.isArray(value)) {
    for (let index = value.length - 1; index >= 0; index--) {
      if (belongsToRecord(value[index], recordId)) value.splice(index, 1);
      else removeRecord(value[index], recordId);
    }
  } else if (isObject(value)) {
    for (const [idField, titleField] of Object.entries(TITLE_FIELDS)) {
      if (value[idField] === recordId && titleField in value) value[titleField] = null;
    }
    for (const [fieldName, fieldValue] of Object.entries(value)) {
      if (belongsToRecord(fieldValue, recordId)) value[fieldName] = null;
      else removeRecord(fieldValue, recordId);
    }
  }
}
