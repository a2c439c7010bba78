import type { ParseKeys } from "i18next";

import type { StackParams } from "../../src/core/navigation/routes";
import type { TestMember } from "../harness";

export const STATES = [
  "loaded",
  "loading",
  "error",
  "unavailable",
  "offline",
  "empty",
  "long",
] as const;

export type State = (typeof STATES)[number];

/** The records that the routes open. A dataset has those that its screens need. */
export interface RecordIds {
  /** In progress. */
  meetingId: string;
  /** Held, with minutes, outcomes and files. */
  heldMeetingId: string;
  approvedMeetingId: string;
  approvalId: string;
  recordingId: string;
  taskId: string;
  riskId: string;
  memberId: string;
}

export interface Dataset {
  viewer?: Pick<TestMember, "tokens">;
  ids: Partial<RecordIds>;
}

export type Route = {
  [Name in keyof StackParams]: [name: Name, params?: StackParams[Name]];
}[keyof StackParams];

/** Controls are named by translation key, so that a step works in every language. */
export type Step =
  | { press: ParseKeys }
  | { selectTab: ParseKeys }
  | { selectOption: ParseKeys }
  | { toggle: ParseKeys }
  | { fill: ParseKeys; text: string }
  | { waitFor: ParseKeys };

export interface Screen {
  name: string;
  /** A function for a route that opens a record. */
  route: Route | ((ids: RecordIds) => Route);
  steps?: Step[];
  /** The states that apply besides "loaded". */
  states?: State[];
  /** Merges `fields` into the responses for `path`, for a state that the demo data lacks. */
  override?: { path: RegExp; fields: object };
  /** Answers the requests for `path` without the server, so that they change no data. */
  stub?: { path: RegExp; status: number; json: object };
  isSignedOut?: boolean;
  /** Also captures what is below the first viewport. */
  isScrolled?: boolean;
  /** The steps leave state behind, such as unsaved input, so the next screen restarts the app. */
  needsRestart?: boolean;
}

export const LIST_STATES: State[] = ["loading", "error", "offline", "empty", "long"];
export const RECORD_STATES: State[] = [...LIST_STATES, "unavailable"];
export const OPEN_MENU: Step = { press: "common.moreActions" };
