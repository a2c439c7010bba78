export { expect, type Locator, type Page } from "@playwright/test";

export { ApiError, createApiClient, type ApiClient } from "./apiClient";
export { MICROPHONE_CLIP } from "./browser";
export { extractCode, goOffline, goOnline, test } from "./fixtures";
export type { TestMember, TestOrganisation } from "./organisation";
export { expectAccessible, saveScreenshot } from "./screens";
export { chooseMenuItem, confirmDialog, getField, pickDate, pressButton, signIn } from "./actions";
export { waitUntilRecorded } from "./recorder";
