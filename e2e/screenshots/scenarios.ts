/** Screens that need more than the declarative steps of `e2e/screens/`. */
import { type Page, waitUntilRecorded } from "../harness";
import type { Variant } from "../screens/ScreenSession";
import { performStep, waitUntilSettled } from "../screens/steps";
import type { RecordIds, Route, Screen } from "../screens/types";

/** Runs in its own browser context and organisation, so it may change data. */
export interface Scenario extends Pick<Screen, "name" | "steps" | "stub"> {
  route: (ids: RecordIds) => Route;
  /** Replaces the browser permissions of `playwright.config.ts`. */
  permissions?: string[];
  /** Runs after `steps` and leaves `page` in the state to capture. */
  preparePage?: (page: Page, variant: Variant) => Promise<void>;
}

const UPLOAD_PATH = /^\/recordings$/;
const LOCAL_MINUTES = "The board approved the revised budget.";
const REMOTE_MINUTES_HTML = "<p>The budget returns to the finance committee.</p>";

const getMeetingRoute = ({ meetingId }: RecordIds): Route => ["MeetingDetail", { meetingId }];
const getMinutesRoute = ({ meetingId }: RecordIds): Route => ["MinutesEditor", { meetingId }];
const getRecorderRoute = ({ meetingId }: RecordIds): Route => ["Recorder", { meetingId }];

/** Saves other minutes just before the editor's first save, whose `version` is then stale. */
async function createMinutesConflict(page: Page): Promise<void> {
  let hasRemoteSave = false;
  await page.route("**/meetings/*/minutes", async (route) => {
    if (route.request().method() === "PUT" && !hasRemoteSave) {
      hasRemoteSave = true;
      const postData = { ...route.request().postDataJSON(), html: REMOTE_MINUTES_HTML };
      await route.fetch({ postData });
    }
    await route.fallback();
  });
  await page.locator("[contenteditable=true]").fill(LOCAL_MINUTES);
  await performStep(page, { waitFor: "minutes.conflict.compare" });
}

async function startRecording(page: Page): Promise<void> {
  await performStep(page, { press: "recordings.recorder.start" });
  await waitUntilRecorded(page, 1);
}

async function stopAndListRecordings(page: Page): Promise<void> {
  await performStep(page, { press: "recordings.recorder.stop" });
  await page.getByRole("timer").waitFor({ state: "hidden" });
  await waitUntilSettled(page);
  await page.evaluate(() => screenDriver?.openRoute("UnsentRecordings"));
}

export const SCENARIOS: Scenario[] = [
  { name: "minutes-conflict-banner", route: getMinutesRoute, preparePage: createMinutesConflict },
  {
    name: "minutes-conflict-drawer",
    route: getMinutesRoute,
    async preparePage(page) {
      await createMinutesConflict(page);
      await performStep(page, { press: "minutes.conflict.compare" });
      await performStep(page, { waitFor: "minutes.conflict.keepBoth" });
    },
  },
  {
    name: "microphone-refused",
    route: getRecorderRoute,
    permissions: [],
    steps: [{ waitFor: "recordings.permission.title" }],
  },
  {
    name: "upload-queued",
    route: getRecorderRoute,
    async preparePage(page) {
      await startRecording(page);
      await page.context().setOffline(true);
      await stopAndListRecordings(page);
      await performStep(page, { waitFor: "recordings.upload.statuses.queued" });
    },
  },
  {
    name: "upload-server-error",
    route: getRecorderRoute,
    stub: { path: UPLOAD_PATH, status: 500, json: { code: "internal_error" } },
    async preparePage(page) {
      await startRecording(page);
      await stopAndListRecordings(page);
      await performStep(page, { waitFor: "recordings.upload.problems.server" });
    },
  },
  {
    name: "upload-refused",
    route: getRecorderRoute,
    stub: { path: UPLOAD_PATH, status: 404, json: { code: "not_found" } },
    async preparePage(page) {
      await startRecording(page);
      await stopAndListRecordings(page);
      await performStep(page, { waitFor: "recordings.upload.problems.meetingGone" });
    },
  },
  {
    name: "toast",
    route: ({ taskId }) => ["TaskEditor", { taskId }],
    async preparePage(page) {
      await page.getByRole("textbox").first().fill("Revised budget review");
      await performStep(page, { press: "common.save" });
      await performStep(page, { waitFor: "tasks.editor.saved" });
    },
  },
  {
    name: "crash",
    route: getMeetingRoute,
    async preparePage(page) {
      await page.evaluate(() => {
        // React logs the expected render error, and `openApp` fails on any logged error.
        console.error = () => {};
        // Without `params`, the page throws while it renders.
        screenDriver?.openRoute("MeetingDetail");
      });
      await performStep(page, { waitFor: "navigation.crash.title" });
    },
  },
  {
    name: "integrity",
    route: getMeetingRoute,
    async preparePage(page, { language = "en", fontScale = 1 }) {
      await page.evaluate(() => localStorage.setItem("integrityVerdict", "rooted"));
      await page.reload();
      await page.waitForFunction(() => globalThis.screenDriver);
      await page.evaluate((code) => screenDriver?.selectLanguage(code), language);
      await performStep(page, { waitFor: "auth.integrity.title" });
      await page.evaluate((scale) => {
        screenDriver?.emulateFontScale(scale);
        // The emulation scales mounted text only at the next DOM mutation.
        document.body.append("");
      }, fontScale);
    },
  },
];
