import { DateTime } from "luxon";

import { i18n } from "../../core/i18n";
import type { ApprovalSummary, Me, RiskRow, TaskSummary } from "../../shared/api/generated";
import { type DateInput, formatTime, parseDateTime } from "../../shared/utils/dates";
import { describeChangedFields } from "../approvals/components/describeChangedFields";
import { type Html, html, type HtmlContent } from "./html";
import type { MeetingRecord } from "./loadMeetingRecord";
import { RECORD_STYLES } from "./recordStyles";

const { t } = i18n;

/** Includes the year and the zone, which the reader of a printed record cannot infer. */
function formatInstant(value: DateInput): string {
  return parseDateTime(value).toLocaleString(DateTime.DATETIME_FULL);
}

function formatSchedule({ start, end }: MeetingRecord["meeting"]): string {
  const [startTime, endTime] = [parseDateTime(start), parseDateTime(end)];
  if (!startTime.hasSame(endTime, "day")) return `${formatInstant(start)} – ${formatInstant(end)}`;
  const date = startTime.toLocaleString(DateTime.DATE_HUGE);
  return `${date} · ${formatTime(start)} – ${formatTime(end)} ${endTime.offsetNameShort}`;
}

function buildSection(title: string, content: HtmlContent): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content || html`<p class="muted">${t("approvals.none")}</p>`}
  </section>`;
}

function buildList(texts: string[]): HtmlContent {
  const items = texts.map((text) => html`<li class="text">${text}</li>`);
  return (
    items.length > 0 &&
    html`<ol>
      ${items}
    </ol>`
  );
}

function buildTable(headings: string[], rows: HtmlContent[][]): HtmlContent {
  if (rows.length === 0) return null;
  return html`<table>
    <thead>
      <tr>
        ${headings.map((heading) => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${cells.map((cell) => html`<td>${cell}</td>`)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}

function buildCell(text: HtmlContent, detail: HtmlContent): Html {
  return html`${text}
    <div class="muted">${detail}</div>`;
}

function buildTaskTable(tasks: TaskSummary[]): HtmlContent {
  const fields = ["title", "assignee", "reviewer", "due", "priority", "status"] as const;
  return buildTable(
    fields.map((field) => t(`tasks.fields.${field}`)),
    tasks.map((task) => [
      buildCell(
        task.title,
        task.parentTaskTitle && t("tasks.editor.parent", { title: task.parentTaskTitle }),
      ),
      task.assignee.name,
      task.reviewer?.name ?? "–",
      parseDateTime(task.dueDate).toLocaleString(DateTime.DATE_MED),
      t(`tasks.priorities.${task.priority}`),
      t(`tasks.statuses.${task.status}`),
    ]),
  );
}

function buildRiskTable(risks: RiskRow[]): HtmlContent {
  const fields = ["title", "owner", "score", "status"] as const;
  return buildTable(
    fields.map((field) => t(`history.fields.${field}`)),
    risks.map(({ title, owner, probability, severity, score, riskLevel, status }) => [
      buildCell(title, t("risks.formula", { probability, severity })),
      owner.name,
      `${score} · ${t(`risks.levels.${riskLevel}`)}`,
      t(`risks.statuses.${status}`),
    ]),
  );
}

function buildAttendance({ participants }: MeetingRecord["meeting"]): HtmlContent {
  return (["present", "absent", "unknown"] as const).map((value) => {
    const names = participants
      .filter(({ attendance }) => attendance === value)
      .map(({ member }) => member.name);
    const label = t(`history.attendance.${value}`);
    return (
      names.length > 0 &&
      html`<dl>
        <dt class="muted">${label}</dt>
        <dd>${names.join(", ")}</dd>
      </dl>`
    );
  });
}

function buildApprovalLine({ approvedBy, approvedAt }: ApprovalSummary): Html {
  const byline = t("approvals.approvedBy", { name: approvedBy.name });
  return html`<strong>${byline}</strong> · ${formatInstant(approvedAt)}`;
}

function buildApprovalNotice({ meeting, currentApproval }: MeetingRecord): Html {
  if (!currentApproval) {
    const text =
      meeting.status === "cancelled"
        ? t("exports.record.cancelled")
        : t("exports.record.notApproved");
    return html`<div class="notice">
      <p><strong>${text}</strong></p>
    </div>`;
  }
  return html`<div class="notice ${currentApproval.changedFields.length === 0 && "approved"}">
    <p>${buildApprovalLine(currentApproval)}<br />${describeChangedFields(t, currentApproval)}</p>
  </div>`;
}

function buildReopenedApproval(approval: ApprovalSummary): Html {
  const { reopenedBy, reopenedAt, reopenReason } = approval;
  const time = reopenedAt && formatInstant(reopenedAt);
  return html`<p>
    ${buildApprovalLine(approval)}<br />${t("approvals.reopenedBy", { name: reopenedBy?.name, time })}<br />
    <span class="text muted">${t("approvals.reason", { reason: reopenReason })}</span>
  </p>`;
}

/** Returns the printable document of `record` in the current language. */
export function buildRecordHtml(record: MeetingRecord, exporter: Me, now: DateTime): string {
  const { meeting, minutesHtml, decisions, discussionPoints, reopenedApprovals } = record;
  const { name } = exporter;
  const sections = [
    buildSection(t("approvals.fields.agenda"), buildList(meeting.agenda)),
    buildSection(t("approvals.fields.participants"), buildAttendance(meeting)),
    buildSection(
      t("approvals.fields.minutesHtml"),
      minutesHtml && html`<div class="minutes">${{ markup: minutesHtml }}</div>`,
    ),
    buildSection(t("approvals.fields.decisions"), buildList(decisions.map(({ text }) => text))),
    discussionPoints.length > 0 &&
      buildSection(
        t("approvals.fields.discussionPoints"),
        buildList(discussionPoints.map(({ text }) => text)),
      ),
    buildSection(t("tasks.tasks"), buildTaskTable(record.tasks)),
    buildSection(t("risks.risks"), buildRiskTable(record.risks)),
    reopenedApprovals.length > 0 &&
      buildSection(t("approvals.earlier"), reopenedApprovals.map(buildReopenedApproval)),
  ];

  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${meeting.title}</title>
        <style>
          ${{ markup: RECORD_STYLES }}
        </style>
      </head>
      <body>
        <header>
          <p class="muted">${exporter.organisation.name} · ${t("exports.record.title")}</p>
          <h1>${meeting.title}</h1>
          <p class="muted">${formatSchedule(meeting)}</p>
          ${buildApprovalNotice(record)}
        </header>
        ${sections}
        <footer>
          ${t("exports.record.exportedBy", { name, time: formatInstant(now) })}
          ${exporter.role === "member" && t("exports.record.limitedAccess", { name })}
        </footer>
      </body>
    </html>`.markup;
}
