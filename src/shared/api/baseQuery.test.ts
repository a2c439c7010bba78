import { createTestStore, TOKENS } from "../../../test/environment";
import { createErrorResponse } from "../../../test/fakeApi";
import { endSession, getAccessToken, startSession } from "../../store/sessionThunks";
import { uploadFile } from "../../store/transferThunks";
import { baseApi } from "./baseApi";
import { getErrorMessage, getFieldErrors } from "./errors";
import { paginate } from "./pagination";
import { invalidateChanges, LIST } from "./tags";

const NEXT_TOKENS = { accessToken: "access-2", refreshToken: "refresh-2" };

const { getItem, listItems, createItem } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getItem: build.query({ query: (index) => ({ url: "/item", params: { index } }) }),
    listItems: build.infiniteQuery({
      ...paginate((params) => ({ url: "/items", params })),
      providesTags: [{ type: "Task", id: LIST }],
    }),
    createItem: build.mutation({
      query: () => ({ url: "/items", method: "POST" }),
      invalidatesTags: invalidateChanges(() => ({ type: "task" })),
    }),
  }),
}).endpoints;

function requireNextToken({ headers }) {
  return headers.get("Authorization") === "Bearer access-2"
    ? { isValid: true }
    : createErrorResponse(401, "invalid_token");
}

function createRefreshingStore(refreshResponse, itemResponse = requireNextToken) {
  return createTestStore({
    routes: { "GET /item": itemResponse, "POST /auth/refresh": refreshResponse },
  });
}

function encodeToken(expiry) {
  return `header.${btoa(JSON.stringify({ exp: expiry }))}.signature`;
}

afterEach(() => jest.useRealTimers());

describe("token refresh", () => {
  test("five concurrent 401s cause one refresh and five successful retries", async () => {
    const { store, api } = await createRefreshingStore(NEXT_TOKENS);
    const results = await Promise.all(
      [1, 2, 3, 4, 5].map((index) => store.dispatch(getItem.initiate(index)).unwrap()),
    );
    expect(results).toEqual(Array(5).fill({ isValid: true }));
    expect(api.getRequests("POST /auth/refresh")).toMatchObject([
      { body: { refreshToken: "refresh-1" } },
    ]);
  });

  test("rotated tokens are stored", async () => {
    const { store, services } = await createRefreshingStore(NEXT_TOKENS);
    await store.dispatch(getItem.initiate(1));
    expect(await services.tokens.loadTokens()).toEqual(NEXT_TOKENS);
  });

  test.each([
    ["a network failure", () => Promise.reject(new TypeError("Network request failed"))],
    ["a 503", createErrorResponse(503, "unavailable")],
  ])("%s during the refresh keeps the session", async (_name, refreshResponse) => {
    const { store, services } = await createRefreshingStore(refreshResponse);
    await store.dispatch(getItem.initiate(1));
    expect(store.getState().session.status).toBe("signedIn");
    expect(await services.tokens.loadTokens()).toEqual(TOKENS);
  });

  test("a refused refresh ends the session and purges tokens and cache", async () => {
    const { store, services } = await createRefreshingStore(
      createErrorResponse(401, "session_ended"),
    );
    await store.dispatch(getItem.initiate(1));
    expect(store.getState().session).toEqual({
      status: "signedOut",
      member: null,
      endReason: "expired",
    });
    expect(store.getState().api.queries).toEqual({});
    expect(await services.tokens.loadTokens()).toBeNull();
  });

  test("a refresh that completes after sign-out stores no tokens", async () => {
    const { store, services } = await createRefreshingStore(async () => {
      await store.dispatch(endSession("signedOut"));
      return NEXT_TOKENS;
    });
    await store.dispatch(getItem.initiate(1));
    expect(await services.tokens.loadTokens()).toBeNull();
  });

  test("a 401 that arrives after the refresh is repeated with the new token", async () => {
    const { store } = await createRefreshingStore(NEXT_TOKENS, async (request) => {
      if (request.query.index === "1") await store.dispatch(getItem.initiate(2));
      return requireNextToken(request);
    });
    expect(await store.dispatch(getItem.initiate(1)).unwrap()).toEqual({ isValid: true });
  });

  test("an upload of an ended session is not repeated in the next session", async () => {
    const { store, services } = await createTestStore();
    services.files.uploadFile.mockImplementationOnce(async () => {
      await store.dispatch(endSession("signedOut"));
      await store.dispatch(startSession(NEXT_TOKENS));
      return { status: 401, body: "{}" };
    });
    const upload = store.dispatch(uploadFile({ path: "/recordings", uri: "file:///audio.m4a" }));
    await expect(upload).rejects.toMatchObject({ status: 401 });
    expect(services.files.uploadFile).toHaveBeenCalledTimes(1);
  });

  test("a 401 for wrong credentials is not repeated", async () => {
    const { store, api } = await createRefreshingStore(NEXT_TOKENS, () =>
      createErrorResponse(401, "invalid_credentials"),
    );
    await store.dispatch(getItem.initiate(1));
    expect(api.getRequests("GET /item")).toHaveLength(1);
  });

  test("getAccessToken replaces an expired access token", async () => {
    const { store } = await createRefreshingStore(NEXT_TOKENS);
    await store.dispatch(startSession({ ...TOKENS, accessToken: encodeToken(1) }));
    expect(await store.dispatch(getAccessToken())).toBe("access-2");
  });
});

describe("requests", () => {
  test("a request is aborted as a timeout after 10 seconds", async () => {
    const rejectOnAbort = ({ signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener("abort", () => reject(new Error("Cancelled"))),
      );
    const { store } = await createTestStore({ routes: { "GET /item": rejectOnAbort } });
    jest.useFakeTimers();
    const request = store.dispatch(getItem.initiate(1));
    await jest.advanceTimersByTimeAsync(10_000);
    expect((await request).error.status).toBe("TIMEOUT_ERROR");
  });

  test("an offline write is refused without a request", async () => {
    const { store, api, services } = await createTestStore();
    services.connectivity.setOnline(false);
    const { error } = await store.dispatch(createItem.initiate());
    expect(getErrorMessage(error)).toBe("You're offline");
    expect(api.getRequests("POST /items")).toEqual([]);
  });

  test("the next page is requested with the filters and the cursor", async () => {
    const { store, api } = await createTestStore({
      routes: { "GET /items": { items: [], nextCursor: "page-2" } },
    });
    await store.dispatch(listItems.initiate({ filter: "mine" }));
    await store.dispatch(listItems.initiate({ filter: "mine" }, { direction: "forward" }));
    expect(api.getRequests("GET /items").map((request) => request.query)).toEqual([
      { filter: "mine" },
      { filter: "mine", cursor: "page-2", limit: "100" },
    ]);
  });

  test.each([
    ["a successful write refetches", {}, 2],
    ["a failed write does not refetch", createErrorResponse(500, "internal_error"), 1],
  ])("%s the affected list", async (_name, response, expectedRequestCount) => {
    const { store, api } = await createTestStore({
      routes: { "GET /items": { items: [], nextCursor: null }, "POST /items": response },
    });
    await store.dispatch(listItems.initiate({}));
    await store.dispatch(createItem.initiate());
    await Promise.all(store.dispatch(baseApi.util.getRunningQueriesThunk()));
    expect(api.getRequests("GET /items")).toHaveLength(expectedRequestCount);
  });
});

describe("error messages", () => {
  test.each([
    [
      { status: 403, data: { code: "ai_disabled" } },
      "Your organisation has turned AI features off.",
    ],
    [{ status: 404, data: { code: "unlisted_code" } }, "This is no longer available."],
    [
      { status: "PARSING_ERROR", originalStatus: 502, data: "<html>" },
      "The server had a problem. Try again in a moment.",
    ],
    [new Error("Internal detail"), "Something went wrong. Try again."],
  ])("%j becomes a sentence", (error, expectedMessage) => {
    expect(getErrorMessage(error)).toBe(expectedMessage);
  });

  test("field codes are translated, with a default for unlisted codes", () => {
    const error = { status: 422, data: { fields: { title: "required", link: "unlisted_code" } } };
    expect(getFieldErrors(error)).toEqual({
      title: "This is required.",
      link: "Check this value.",
    });
  });
});
