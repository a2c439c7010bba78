import { DateTime } from "luxon";

const ORGANISER_MEETING_ACTIONS = [
  "edit",
  "cancel",
  "complete",
  "delete",
  "record",
  "add_related",
  "mark_attendance",
  "edit_decisions",
  "edit_discussion_points",
];

export function buildParticipant(id: string, name: string, attendance = "unknown") {
  const member = { id, name, active: true };
  return { memberId: id, member, invitedAt: "2027-01-04T09:00:00Z", attendance };
}

/** Returns a one-hour meeting with the fields of both a list row and a detail response. */
export function buildMeeting({ start = "2027-03-23T15:00:00Z", ...overrides } = {}) {
  const participants = [
    buildParticipant("member-1", "Asha Rao"),
    buildParticipant("member-2", "Vikram Kumar"),
  ];
  return {
    id: "meeting-1",
    title: "Steering committee",
    start,
    end: DateTime.fromISO(start).plus({ hours: 1 }).toUTC().toISO(),
    status: "scheduled",
    link: null,
    linkKind: null,
    linkHost: null,
    linkVendor: null,
    parentId: null,
    parent: null,
    allowedActions: ORGANISER_MEETING_ACTIONS,
    participantPreview: participants.map((participant) => participant.member),
    participantCount: participants.length,
    agendaCount: 0,
    createdBy: "member-1",
    agenda: [],
    participants,
    minutesApprovedAt: null,
    connectedCount: 0,
    ...overrides,
  };
}
