/** A WebSocket whose server side is played by the test. It stays silent until `accept`. */
export function createFakeSocket(url: string) {
  return {
    url,
    onopen: null,
    onmessage: null,
    onclose: null,
    send: jest.fn(),
    close: jest.fn(),
    accept() {
      this.onopen();
      this.emitEvent({ type: "ready", id: "member-1" });
    },
    emitEvent(event) {
      this.onmessage({ data: JSON.stringify({ evicted: false, ...event }) });
    },
    emitClose(code: number) {
      this.onclose({ code });
    },
  };
}
