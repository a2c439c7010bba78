import { type ComponentType, createContext, useContext } from "react";

import type { Connectivity } from "./connectivity";
import type { DatePickerProps } from "./DatePicker";
import type { Files } from "./files";
import type { Haptics } from "./haptics";
import type { Integrity } from "./integrity";
import type { Links } from "./links";
import type { Notifier } from "./notifier";
import type { RichTextEditorProps } from "./richText";
import type { StartPlayer } from "./player";
import type { Printer } from "./printer";
import type { Recorder } from "./recorder";
import type { ScreenCaptureControl } from "./screenCapture";
import type { TokenStorage } from "./tokens";

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Services {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  connectivity: Connectivity;
  DatePicker: ComponentType<DatePickerProps>;
  fetch: typeof fetch;
  files: Files;
  haptics: Haptics;
  integrity: Integrity;
  links: Links;
  notifier: Notifier;
  openSocket: (url: string) => WebSocket;
  printer: Printer;
  RichTextEditor: ComponentType<RichTextEditorProps>;
  recorder: Recorder;
  screenCapture: ScreenCaptureControl;
  startPlayer: StartPlayer;
  tokens: TokenStorage;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesContext provider.");
  return services;
}
