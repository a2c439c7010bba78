/** What a push message says about a new notification. The app loads the rest from the API. */
export interface NotifierMessage {
  /** The title of the meeting, task or risk. */
  title: string;
}

/** The push channel. In-app notifications do not depend on it. */
export interface Notifier {
  /** Subscribes this device to the messages for `memberId`, in place of any earlier member. */
  register(memberId: string): Promise<void>;
  /** Returns the function that unsubscribes `listener`. */
  onMessage(listener: (message: NotifierMessage) => void): () => void;
}

/** The release has no push provider: notifications arrive over the WebSocket while the app is open. */
export const disabledNotifier: Notifier = {
  register: () => Promise.resolve(),
  onMessage: () => () => {},
};
