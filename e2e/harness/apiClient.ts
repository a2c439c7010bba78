/** A client with the endpoint names, arguments and results of the app's generated API. */
import { readFileSync } from "node:fs";
import path from "node:path";

import { SERVER_DIRECTORY } from "../../dev/scripts/paths";
import type { generatedApi } from "../../src/shared/api/generated";

type Endpoints = (typeof generatedApi)["endpoints"];

export type ApiClient = {
  [Name in keyof Endpoints]: (
    args: Endpoints[Name]["Types"]["QueryArg"],
  ) => Promise<Endpoints[Name]["Types"]["ResultType"]>;
};

interface Operation {
  operationId: string;
  parameters?: { name: string; in: string }[];
  requestBody?: { content: Record<string, unknown> };
}

interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>;
}

type Route = Operation & { method: string; template: string };

export class ApiError extends Error {
  constructor(
    request: Request,
    readonly status: number,
    readonly body: string,
  ) {
    super(`${request.method} ${request.url} answered ${status}: ${body}`);
  }
}

/** Makes the server's `meeting_id` and the generated `meetingId` compare equal. */
function normaliseName(name: string): string {
  return name.replace(/[_-]/g, "").toLowerCase();
}

function loadRoutes(): Route[] {
  const source = readFileSync(path.join(SERVER_DIRECTORY, "openapi.json"), "utf8");
  return Object.entries((JSON.parse(source) as OpenApiDocument).paths).flatMap(
    ([template, operations]) =>
      Object.entries(operations).map(([method, operation]) => ({ ...operation, method, template })),
  );
}

function encodeBody(route: Route, value: unknown): Blob | FormData {
  if (!route.requestBody?.content["multipart/form-data"]) {
    return new Blob([JSON.stringify(value)], { type: "application/json" });
  }
  const form = new FormData();
  for (const [name, field] of Object.entries(value as Record<string, string | Blob>)) {
    form.append(name, field);
  }
  return form;
}

/** Each of `args` is a path parameter, a query parameter or else the body. */
function buildRequest(apiUrl: string, route: Route, args: Record<string, unknown>): Request {
  let pathname = route.template;
  let body: Blob | FormData | undefined;
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(args)) {
    const parameter = route.parameters?.find(
      (candidate) => normaliseName(candidate.name) === normaliseName(name),
    );
    if (!parameter) {
      body = encodeBody(route, value);
    } else if (parameter.in === "path") {
      pathname = pathname.replace(`{${parameter.name}}`, encodeURIComponent(String(value)));
    } else if (value !== undefined && value !== null) {
      for (const item of [value].flat()) query.append(parameter.name, String(item));
    }
  }
  return new Request(`${apiUrl}${pathname}?${query}`, { method: route.method.toUpperCase(), body });
}

export async function sendRequest(request: Request): Promise<unknown> {
  const response = await fetch(request);
  const body = await response.text();
  if (!response.ok) throw new ApiError(request, response.status, body);
  const isJson = response.headers.get("Content-Type")?.includes("application/json");
  return body && isJson ? JSON.parse(body) : body;
}

const routes = loadRoutes();

/** Without `accessToken` the client is signed out. A response other than 2xx throws `ApiError`. */
export function createApiClient(apiUrl: string, accessToken?: string): ApiClient {
  return new Proxy({} as ApiClient, {
    get(_target, endpointName) {
      const route = routes.find(
        ({ operationId }) => normaliseName(operationId) === normaliseName(String(endpointName)),
      );
      if (!route) return undefined;
      return (args: Record<string, unknown> = {}) => {
        const request = buildRequest(apiUrl, route, args);
        if (accessToken) request.headers.set("Authorization", `Bearer ${accessToken}`);
        return sendRequest(request);
      };
    },
  });
}
