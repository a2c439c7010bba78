import { ASHA } from "./tasks";

/** Returns a `RiskDetail`, which also serves as a list row. */
export function buildRisk(overrides = {}) {
  return {
    id: "risk-1",
    orgId: "organisation-1",
    title: "Backup link fails",
    probability: 4,
    severity: 5,
    score: 20,
    riskLevel: "critical",
    status: "identified",
    ownerId: ASHA.id,
    owner: ASHA,
    meetingId: null,
    meetingTitle: null,
    mitigation: "",
    contingency: "",
    allowedActions: ["update", "edit", "delete"],
    createdAt: "2027-01-04T09:00:00Z",
    updatedAt: "2027-01-04T09:00:00Z",
    ...overrides,
  };
}
