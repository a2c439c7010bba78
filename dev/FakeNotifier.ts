import type { Notifier, NotifierMessage } from "../src/core/services/notifier";

/** A push channel that delivers only what `emitMessage` is given, and only after `register`. */
export class FakeNotifier implements Notifier {
  registeredMemberId: string | null = null;
  private readonly listeners = new Set<(message: NotifierMessage) => void>();

  async register(memberId: string): Promise<void> {
    this.registeredMemberId = memberId;
  }

  onMessage(listener: (message: NotifierMessage) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitMessage(message: NotifierMessage = { title: "Test notification" }): void {
    if (this.registeredMemberId) this.listeners.forEach((listener) => listener(message));
  }
}
