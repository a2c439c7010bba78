import type { Services } from "../../src/core/services";
import { disabledNotifier } from "../../src/core/services/notifier";
import { BrowserDatePicker } from "./BrowserDatePicker";
import { BrowserRichTextEditor } from "./BrowserRichTextEditor";
import { browserConnectivity } from "./connectivity";
import { browserIntegrity } from "./integrity";
import { browserFiles } from "./files";
import { browserLinks } from "./links";
import { browserScreenCapture } from "./screenCapture";
import { startBrowserPlayer } from "./player";
import { browserPrinter } from "./printer";
import { createBrowserRecorder } from "./recorder";
import { browserTokenStorage } from "./tokens";

export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    connectivity: browserConnectivity,
    DatePicker: BrowserDatePicker,
    fetch: (input, init) => fetch(input, init),
    files: browserFiles,
    haptics: { playImpact() {}, playSuccess() {} },
    integrity: browserIntegrity,
    links: browserLinks,
    notifier: disabledNotifier,
    openSocket: (url) => new WebSocket(url),
    printer: browserPrinter,
    RichTextEditor: BrowserRichTextEditor,
    recorder: createBrowserRecorder(),
    screenCapture: browserScreenCapture,
    startPlayer: startBrowserPlayer,
    tokens: browserTokenStorage,
  };
}
