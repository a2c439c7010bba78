import type { Services } from "../src/core/services";
import { meApi } from "../src/shared/api/me";
import { createStore } from "../src/store";
import { restoreSession } from "../src/store/sessionThunks";
import { createFakeApi, type FakeRoutes } from "./fakeApi";
import { createFakeServices, createFakeTokenStorage } from "./fakeServices";

export const TOKENS = { accessToken: "access-1", refreshToken: "refresh-1" };

export function buildMember({ organisation = {}, ...overrides } = {}) {
  return {
    id: "member-1",
    orgId: "organisation-1",
    name: "Asha Rao",
    email: "asha.rao@example.com",
    role: "organiser",
    locale: "en",
    timeZone: "UTC",
    active: true,
    twoFactorEnabled: false,
    organisation: {
      id: "organisation-1",
      name: "Northwind",
      code: "northwind",
      aiEnabled: true,
      require2fa: false,
      maskScreens: false,
      ...organisation,
    },
    ...overrides,
  };
}

export interface EnvironmentOptions {
  routes?: FakeRoutes;
  /** The answer of GET /me; null starts signed out. */
  member?: object | null;
  services?: Partial<Services>;
}

export function createEnvironment({
  routes,
  member = buildMember(),
  services,
}: EnvironmentOptions = {}) {
  const api = createFakeApi({ "GET /me": member, "PATCH /me": member, ...routes });
  const tokens = createFakeTokenStorage(member ? TOKENS : null);
  return { api, services: createFakeServices({ fetch: api.fetch, tokens, ...services }) };
}

/** Returns the real store, with its session restored, on fake services and a fake API. */
export async function createTestStore(options: EnvironmentOptions = {}) {
  const environment = createEnvironment(options);
  const store = createStore(environment.services);
  await store.dispatch(restoreSession());
  if (options.member !== null) await store.dispatch(meApi.endpoints.getMe.initiate());
  return { ...environment, store };
}
