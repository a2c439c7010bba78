import type { MeetingTab } from "../../src/core/navigation/routes";
import {
  LIST_STATES,
  OPEN_MENU,
  RECORD_STATES,
  type RecordIds,
  type Route,
  type Screen,
} from "./types";

const RECORDING_PATH = /^\/recordings\/[^/]+$/;

const getMeetingRoute = ({ meetingId }: RecordIds): Route => ["MeetingDetail", { meetingId }];
const getMinutesRoute = (ids: RecordIds): Route => [
  "MinutesEditor",
  { meetingId: ids.heldMeetingId },
];
const getApprovedRoute = (ids: RecordIds): Route => [
  "MeetingDetail",
  { meetingId: ids.approvedMeetingId, tab: "minutes" },
];
const getRecorderRoute = ({ meetingId }: RecordIds): Route => ["Recorder", { meetingId }];
const getRecordingRoute = ({ recordingId }: RecordIds): Route => ["Recording", { recordingId }];

function createTabRoute(tab: MeetingTab) {
  return (ids: RecordIds): Route => ["MeetingDetail", { meetingId: ids.heldMeetingId, tab }];
}

export const MEETING_SCREENS: Screen[] = [
  { name: "meetings", route: ["Tabs", { screen: "Meetings" }], states: LIST_STATES },
  {
    name: "meetings-past",
    route: ["Tabs", { screen: "Meetings", params: { view: "past" } }],
    states: ["empty"],
  },
  {
    name: "decision-log",
    route: ["Tabs", { screen: "Meetings", params: { view: "decisions" } }],
    states: LIST_STATES,
  },
  {
    name: "meetings-filtered",
    route: ["MeetingList", { title: "Q4", status: "completed" }],
    states: ["empty"],
  },
  { name: "meeting", route: getMeetingRoute, states: RECORD_STATES, isScrolled: true },
  {
    name: "meeting-minutes",
    route: createTabRoute("minutes"),
    states: ["empty", "long"],
    isScrolled: true,
  },
  {
    name: "meeting-outcomes",
    route: createTabRoute("outcomes"),
    states: ["empty", "long"],
    isScrolled: true,
  },
  { name: "meeting-files", route: createTabRoute("files"), states: ["empty"], isScrolled: true },
  {
    name: "minutes-approve",
    route: createTabRoute("minutes"),
    steps: [{ press: "approvals.approve.action" }],
  },
  { name: "meeting-approved", route: getApprovedRoute, isScrolled: true },
  {
    name: "minutes-reopen",
    route: getApprovedRoute,
    steps: [{ press: "approvals.reopen.action" }],
  },
  {
    name: "approved-version",
    route: ({ approvalId }) => ["ApprovedVersion", { approvalId }],
    states: ["loading", "error", "unavailable"],
    isScrolled: true,
  },
  { name: "meeting-menu", route: getMeetingRoute, steps: [OPEN_MENU] },
  {
    name: "meeting-delete",
    route: createTabRoute("overview"),
    steps: [OPEN_MENU, { press: "meetings.delete.action" }],
    states: ["long"],
  },
  {
    name: "decision-add",
    route: createTabRoute("outcomes"),
    steps: [{ press: "meetings.outcomes.decisions.add" }],
  },
  {
    name: "decision-menu",
    route: createTabRoute("outcomes"),
    steps: [{ press: "meetings.outcomes.actions" }],
  },
  {
    name: "meeting-edit",
    route: ({ meetingId }) => ["MeetingEditor", { meetingId }],
    states: ["offline", "long"],
    isScrolled: true,
  },
  { name: "meeting-invalid", route: ["MeetingEditor", {}], steps: [{ press: "common.save" }] },
  {
    name: "discard-dialog",
    route: ["Tabs", { screen: "Meetings" }],
    steps: [
      { press: "meetings.newMeeting" },
      { fill: "meetings.editor.title", text: "Q4" },
      { press: "common.close" },
    ],
    needsRestart: true,
  },
  { name: "minutes-editor", route: getMinutesRoute, states: RECORD_STATES },
  { name: "minutes-link", route: getMinutesRoute, steps: [{ press: "minutes.link.add" }] },
  {
    name: "connected-view",
    route: ({ meetingId }) => ["ConnectedView", { meetingId }],
    states: RECORD_STATES,
    isScrolled: true,
  },
];

export const RECORDING_SCREENS: Screen[] = [
  { name: "recorder", route: getRecorderRoute, states: ["offline", "long"] },
  {
    name: "recorder-language",
    route: getRecorderRoute,
    steps: [{ press: "recordings.spokenLanguage" }],
  },
  {
    name: "recorder-active",
    route: getRecorderRoute,
    steps: [{ press: "recordings.recorder.start" }, { waitFor: "recordings.recorder.pause" }],
    needsRestart: true,
  },
  {
    name: "recording",
    route: getRecordingRoute,
    states: ["loading", "error", "unavailable", "offline"],
    isScrolled: true,
  },
  {
    name: "recording-transcript",
    route: getRecordingRoute,
    steps: [{ selectTab: "recordings.tabs.transcript" }],
  },
  {
    name: "summary-edit",
    route: getRecordingRoute,
    steps: [{ press: "recordings.summary.editLabel" }],
  },
  { name: "recording-menu", route: getRecordingRoute, steps: [OPEN_MENU] },
  {
    name: "recording-processing",
    route: getRecordingRoute,
    override: {
      path: RECORDING_PATH,
      fields: {
        state: "transcribing",
        isProcessing: true,
        progress: 0.4,
        transcript: null,
        summary: null,
      },
    },
  },
  {
    name: "recording-failed",
    route: getRecordingRoute,
    override: {
      path: RECORDING_PATH,
      fields: { state: "failed", error: "no_speech", transcript: null, summary: null },
    },
  },
  { name: "unsent-recordings", route: ["UnsentRecordings"] },
];
