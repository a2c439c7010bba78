/** Creates organisations and signed-in members through the routes of dev/server/e2e.py. */
import { createApiClient, sendRequest, type ApiClient } from "./apiClient";

export type Role = "admin" | "organiser" | "member";

export interface OrganisationOptions {
  aiEnabled?: boolean;
  require2fa?: boolean;
  maskScreens?: boolean;
}

export interface TestMember {
  id: string;
  name: string;
  email: string;
  password: string;
  tokens: { accessToken: string; refreshToken: string };
  api: ApiClient;
}

export interface TestOrganisation {
  id: string;
  name: string;
  code: string;
  /** Adds an active member who has a password and a session. */
  addMember(name: string, role?: Role): Promise<TestMember>;
}

async function postJson<Result>(url: string, body: object): Promise<Result> {
  const headers = { "Content-Type": "application/json" };
  const request = new Request(url, { method: "POST", headers, body: JSON.stringify(body) });
  return (await sendRequest(request)) as Result;
}

export async function createOrganisation(
  apiUrl: string,
  options: OrganisationOptions,
): Promise<TestOrganisation> {
  const url = `${apiUrl}/e2e/organisations`;
  const organisation = await postJson<Omit<TestOrganisation, "addMember">>(url, options);
  return {
    ...organisation,
    async addMember(name, role = "member") {
      const member = await postJson<Omit<TestMember, "api">>(`${url}/${organisation.id}/members`, {
        name,
        role,
      });
      return { ...member, api: createApiClient(apiUrl, member.tokens.accessToken) };
    },
  };
}
