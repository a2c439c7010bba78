import type { ThunkExtra } from "./baseQuery";
import type { LiveEvent } from "./generated";
import { REQUEST_TIMEOUT_MS } from "./tokenManager";

const CLOSE_UNAUTHORISED = 4401;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff. The jitter spreads the clients of a restarted API process over time. */
function getRetryDelay(failureCount: number): number {
  const maxDelay = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return maxDelay * (0.5 + Math.random() / 2);
}

/**
 * Keeps `WS /events` connected and passes each message to `onEvent`, including the `ready` that
 * starts each connection. Returns the function that disconnects.
 */
export function connectEventSocket(
  { services, tokenManager }: ThunkExtra,
  onEvent: (event: LiveEvent) => void,
): () => void {
  let socket: WebSocket | undefined;
  /** The handshake's timeout, or the delay before the next attempt. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function disconnect() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function scheduleReconnection() {
    disconnect();
    timer = setTimeout(connect, getRetryDelay(failureCount++));
  }

  function connect() {
    let accessToken: string | undefined;
    timer = setTimeout(scheduleReconnection, REQUEST_TIMEOUT_MS);
    socket = services.openSocket(`${services.apiUrl.replace(/^http/, "ws")}/events`);

    socket.onopen = () => {
      accessToken = tokenManager.getCurrentAccessToken();
      socket?.send(JSON.stringify({ accessToken }));
    };
    socket.onmessage = ({ data }) => {
      const event = JSON.parse(data) as LiveEvent;
      if (event.type === "ready") {
        clearTimeout(timer);
        failureCount = 0;
      }
      onEvent(event);
    };
    socket.onclose = ({ code }) => {
      scheduleReconnection();
      // A refused refresh ends the session. After any other failure, the next 4401 tries again.
      if (code === CLOSE_UNAUTHORISED && accessToken)
        tokenManager.replaceAccessToken(accessToken).catch(() => {});
    };
  }

  connect();
  return disconnect;
}
