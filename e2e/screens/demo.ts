/** The demo organisation of dev/demo, as its admin sees it. */
import { expect } from "@playwright/test";

import logins from "../../dev/demo/logins.json";
import { runCommand } from "../../dev/scripts/processes";
import { buildPythonCommand } from "../../dev/scripts/server";
import { createApiClient } from "../harness/apiClient";
import { getStack } from "../harness/stack";
import type { Dataset } from "./types";

export const DEMO_LOGIN = {
  orgCode: logins.orgCode,
  email: logins.emails[0] as string,
  password: logins.password,
};

/** Loads the demo organisation into the run's database, unless it is there. */
export default function loadDemo(): Promise<void> {
  const command = buildPythonCommand("Demo data", ["dev.demo"], getStack().settings);
  const stdio: ("ignore" | "inherit")[] = ["ignore", "ignore", "inherit"];
  return runCommand({ ...command, options: { ...command.options, stdio } });
}

function getFirstId(items: { id: string }[]): string {
  const [item] = items;
  if (!item) throw new Error("The demo organisation lacks a record that a screen opens.");
  return item.id;
}

export async function openDemoDataset(apiUrl: string): Promise<Dataset> {
  const session = await createApiClient(apiUrl).signIn({
    signInRequest: DEMO_LOGIN,
  });
  if (!("accessToken" in session)) throw new Error(`Sign-in answered ${session.status}.`);
  const api = createApiClient(apiUrl, session.accessToken);

  const [current, past, completed, tasks, risks, members] = await Promise.all([
    api.listMeetings({ view: "now" }),
    api.listMeetings({ view: "past" }),
    api.listMeetings({ view: "completed" }),
    api.listTasks({ filter: "review" }),
    api.listRisks({}),
    api.listMembers({}),
  ]);
  const heldMeetingId = getFirstId(past.items.filter(({ status }) => status === "held"));
  const approvedMeetingId = getFirstId(completed.items);
  const approvals = await api.listApprovals({ id: approvedMeetingId });
  const recordingId = getFirstId((await api.listRecordings({ id: heldMeetingId })).items);
  await expect
    .poll(async () => (await api.getRecording({ id: recordingId })).state, { timeout: 120_000 })
    .toBe("done");

  return {
    viewer: { tokens: { accessToken: session.accessToken, refreshToken: session.refreshToken } },
    ids: {
      meetingId: getFirstId(current.items),
      heldMeetingId,
      approvedMeetingId,
      approvalId: getFirstId(approvals.items),
      recordingId,
      taskId: getFirstId(tasks.items),
      riskId: getFirstId(risks.items),
      memberId: getFirstId(members.items.filter(({ role }) => role === "member")),
    },
  };
}
