export const API_URL = "https://api.quorate.test";

export interface FakeRequest {
  /** The method and path, such as "GET /tasks/1". */
  route: string;
  query: Record<string, string>;
  body: unknown;
  headers: Headers;
  signal: AbortSignal;
}

/**
 * Responses by method and path. A value is a JSON body, a `Response`, or a function of the
 * request that returns either. A function that throws is a network failure.
 */
export type FakeRoutes = Record<string, object | null | ((request: FakeRequest) => unknown)>;

export function createErrorResponse(status: number, code: string, details: object = {}) {
  return new Response(JSON.stringify({ code, message: code, ...details }), { status });
}

export function createFakeApi(initialRoutes: FakeRoutes) {
  const routes = { ...initialRoutes };
  const requests: FakeRequest[] = [];

  async function fetch(input, init) {
    const httpRequest = input instanceof Request ? input : new Request(input, init);
    const url = new URL(httpRequest.url);
    const bodyText = await httpRequest.text();
    const request = {
      route: `${httpRequest.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: bodyText ? JSON.parse(bodyText) : undefined,
      headers: httpRequest.headers,
      signal: httpRequest.signal,
    };
    requests.push(request);

    if (!(request.route in routes)) return createErrorResponse(501, "route_not_faked");
    const handler = routes[request.route];
    const result = typeof handler === "function" ? await handler(request) : handler;
    return result instanceof Response ? result.clone() : new Response(JSON.stringify(result));
  }

  return {
    fetch,
    /** Assign to it to change a response during a test. */
    routes,
    getRequests: (route: string) => requests.filter((request) => request.route === route),
  };
}

/** Returns the response of a list that has only `items`. */
export function buildPage(...items) {
  return { items, nextCursor: null, totalCount: items.length };
}
