/** The organisations behind the "empty" and "long" states. */
import { createOrganisation } from "../harness/organisation";
import { openDemoDataset } from "./demo";
import type { Dataset } from "./types";

const HOUR_MS = 3_600_000;
const LONG_NAME = "Venkatanarasimha Rajuvaripeta Fernández de Córdoba y Villavicencio";
const LONG_TITLE =
  "Extraordinary joint review of the southern cold-chain programme, its revised budget and the " +
  "Lebensmittelüberwachungsbehördenzuständigkeit of every depot";
const LONG_TEXT = `${LONG_TITLE}. See https://example.com/${"a1b2c3d4".repeat(8)}. `.repeat(2);

function buildSchedule(startOffsetHours: number) {
  const startMs = Date.now() + startOffsetHours * HOUR_MS;
  return { start: new Date(startMs).toISOString(), end: new Date(startMs + HOUR_MS).toISOString() };
}

async function createEmptyDataset(apiUrl: string): Promise<Dataset> {
  const organisation = await createOrganisation(apiUrl, {});
  return { viewer: await organisation.addMember("Anita Rao", "admin"), ids: {} };
}

/** One meeting, task and risk, each with its required fields only. */
async function createMinimalDataset(apiUrl: string): Promise<Dataset> {
  const viewer = await (await createOrganisation(apiUrl, {})).addMember("Anita Rao", "admin");
  const title = "Budget review";
  const [meeting, task, risk] = await Promise.all([
    viewer.api.createMeeting({ meetingCreate: { title, ...buildSchedule(24) } }),
    viewer.api.createTask({
      taskCreate: { title, assigneeId: viewer.id, dueDate: "2040-01-06", priority: "low" },
    }),
    viewer.api.createRisk({
      riskCreate: { title, ownerId: viewer.id, probability: 1, severity: 2 },
    }),
  ]);
  const ids = {
    meetingId: meeting.id,
    heldMeetingId: meeting.id,
    taskId: task.id,
    riskId: risk.id,
  };
  return { viewer, ids };
}

async function createLongDataset(apiUrl: string): Promise<Dataset> {
  const organisation = await createOrganisation(apiUrl, {});
  const viewer = await organisation.addMember(LONG_NAME, "admin");
  const otherMember = await organisation.addMember(
    `María de los Ángeles ${LONG_NAME}`,
    "organiser",
  );
  const { api } = otherMember;
  const title = LONG_TITLE;
  const meetingFields = { title, participantIds: [viewer.id], agenda: [title, title] };
  const link = `https://${"conference-".repeat(4)}bridge.example.com/room`;

  const { id: meetingId } = await api.createMeeting({
    meetingCreate: { ...meetingFields, ...buildSchedule(-0.25), link },
  });
  await api.createMeeting({
    meetingCreate: { ...meetingFields, ...buildSchedule(24), parentId: meetingId },
  });
  const html = `<h2>${title}</h2><ol><li>${LONG_TEXT}</li></ol>`;
  await api.saveMinutes({ id: meetingId, minutesUpdate: { html, version: 0 } });
  await api.createDecision({ id: meetingId, outcomeCreate: { text: LONG_TEXT } });

  const taskFields = { title, assigneeId: viewer.id, dueDate: "2020-01-06", meetingId };
  const { id: taskId } = await api.createTask({
    taskCreate: {
      ...taskFields,
      priority: "critical",
      description: LONG_TEXT,
      reviewerId: otherMember.id,
    },
  });
  await api.createTask({ taskCreate: { ...taskFields, priority: "high", parentTaskId: taskId } });
  await api.createComment({ id: taskId, commentCreate: { body: LONG_TEXT } });
  const { id: riskId } = await api.createRisk({
    riskCreate: {
      title,
      ownerId: viewer.id,
      probability: 5,
      severity: 5,
      mitigation: LONG_TEXT,
      meetingId,
    },
  });
  const ids = { meetingId, heldMeetingId: meetingId, taskId, riskId, memberId: otherMember.id };
  return { viewer, ids };
}

export const DATASET_FACTORIES = {
  signedOut: async (): Promise<Dataset> => ({ ids: {} }),
  demo: openDemoDataset,
  empty: createEmptyDataset,
  minimal: createMinimalDataset,
  long: createLongDataset,
};

export type DatasetName = keyof typeof DATASET_FACTORIES;
