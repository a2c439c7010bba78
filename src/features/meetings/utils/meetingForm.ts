import type { TFunction } from "i18next";
import type { DateTime } from "luxon";
import { array, object, string } from "yup";

import type { MeetingCreate, MeetingDetail } from "../../../shared/api/generated";
import { parseDateTime } from "../../../shared/utils/dates";
import { buildTextSchema, MAX_TITLE_LENGTH } from "../../../shared/utils/forms";
import { getDurationSeconds } from "./phase";

export const MAX_AGENDA_ITEM_COUNT = 100;
const MAX_AGENDA_ITEM_LENGTH = 500;
const MAX_LINK_LENGTH = 2000;
const MAX_PARTICIPANT_COUNT = 500;
const DEFAULT_DURATION_SECONDS = 3600;
const START_STEP_MINUTES = 30;

/** The zero-width space and direction marks that mail and chat apps put around a copied link. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
/** A URL after whitespace or "<", without the punctuation that ends its sentence. */
const EMBEDDED_LINK_PATTERN = /[\s<](https:\/\/[^\s<>]*[^\s<>.,;!?])/gi;

export interface AgendaItemValue {
  /** Identifies the row while it moves. */
  key: string;
  text: string;
}

export interface MeetingValues {
  title: string;
  start: string;
  end: string;
  /** Excludes the creator, who cannot be removed. */
  participantIds: string[];
  agenda: AgendaItemValue[];
  link: string;
  parentId: string;
}

function addSeconds(instant: string, seconds: number): string {
  return parseDateTime(instant).plus({ seconds }).toJSDate().toISOString();
}

/** Returns the values of a one-hour meeting that starts at the next half hour. */
export function buildNewValues(now: DateTime, parentId = ""): MeetingValues {
  const minutes = START_STEP_MINUTES - (now.minute % START_STEP_MINUTES);
  const start = now.startOf("minute").plus({ minutes }).toJSDate().toISOString();
  const end = addSeconds(start, DEFAULT_DURATION_SECONDS);
  return { title: "", start, end, participantIds: [], agenda: [], link: "", parentId };
}

export function buildEditValues(meeting: MeetingDetail): MeetingValues {
  return {
    title: meeting.title,
    start: meeting.start,
    end: meeting.end,
    participantIds: meeting.participants
      .map((participant) => participant.memberId)
      .filter((memberId) => memberId !== meeting.createdBy),
    agenda: meeting.agenda.map((text, index) => ({ key: String(index), text })),
    link: meeting.link ?? "",
    parentId: meeting.parentId ?? "",
  };
}

/** Returns the values of the meeting that follows `previous`, at the same local time a week later. */
export function buildNextValues(previous: MeetingDetail, creatorId: string): MeetingValues {
  const start = parseDateTime(previous.start).plus({ weeks: 1 }).toJSDate().toISOString();
  return {
    ...moveStart(buildEditValues(previous), start),
    participantIds: previous.participants
      .filter(({ member }) => member.active && member.id !== creatorId)
      .map(({ memberId }) => memberId),
    // Siblings under the first meeting keep a long series two levels deep.
    parentId: previous.parentId ?? previous.id,
  };
}

/** Moves the meeting to `start` and keeps its duration, unless that duration is invalid. */
export function moveStart(values: MeetingValues, start: string): MeetingValues {
  const durationSeconds = getDurationSeconds(values);
  const end = addSeconds(start, durationSeconds > 0 ? durationSeconds : DEFAULT_DURATION_SECONDS);
  return { ...values, start, end };
}

/** Returns the only https URL of a pasted invitation, or else `text` unchanged. */
function extractLink(text: string): string {
  const [match, ...otherMatches] = text.matchAll(EMBEDDED_LINK_PATTERN);
  const isUnambiguous = otherMatches.length === 0 && !/^https?:/i.test(text);
  return (isUnambiguous && match?.[1]) || text;
}

/** Cleans a pasted link, and adds the scheme if it starts with its host, as Meet displays it. */
function normaliseLink(text: string): string {
  const link = extractLink(text.replace(INVISIBLE_CHARACTERS, "").trim());
  return /^[\w-]+(\.[\w-]+)+(:\d+)?(\/|$)/.test(link) ? `https://${link}` : link;
}

export function buildCreateBody(values: MeetingValues): MeetingCreate {
  return {
    ...values,
    title: values.title.trim(),
    agenda: values.agenda.map((item) => item.text.trim()).filter(Boolean),
    link: normaliseLink(values.link) || null,
    parentId: values.parentId || null,
  };
}

export function buildMeetingSchema(t: TFunction) {
  return object({
    title: buildTextSchema(t, MAX_TITLE_LENGTH).required(t("common.validation.required")),
    end: string().test(
      "isAfterStart",
      t("meetings.fieldErrors.end_before_start"),
      (_end, { parent }) => getDurationSeconds(parent) > 0,
    ),
    participantIds: array().max(
      MAX_PARTICIPANT_COUNT,
      t("meetings.editor.tooManyParticipants", { count: MAX_PARTICIPANT_COUNT }),
    ),
    agenda: array(object({ text: buildTextSchema(t, MAX_AGENDA_ITEM_LENGTH) })),
    link: buildTextSchema(t, MAX_LINK_LENGTH).test(
      "isHttps",
      t("meetings.fieldErrors.https_required"),
      (link) => !link || /^https:\/\//i.test(normaliseLink(link)),
    ),
  });
}
