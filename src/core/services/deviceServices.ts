import type { Services } from ".";
import { createDeviceConnectivity } from "./connectivity";
import { DeviceDatePicker } from "./DatePicker";
import { deviceFiles } from "./files";
import { deviceHaptics } from "./haptics";
import { deviceIntegrity } from "./integrity";
import { deviceLinks } from "./links";
import { disabledNotifier } from "./notifier";
import { DeviceRichTextEditor } from "./RichTextEditor";
import { startDevicePlayer } from "./player";
import { devicePrinter } from "./printer";
import { createDeviceRecorder } from "./recorder";
import { deviceScreenCapture } from "./screenCapture";
import { deviceTokenStorage } from "./tokens";

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    connectivity: createDeviceConnectivity(apiUrl),
    DatePicker: DeviceDatePicker,
    fetch: (input, init) => fetch(input, init),
    files: deviceFiles,
    haptics: deviceHaptics,
    integrity: deviceIntegrity,
    links: deviceLinks,
    notifier: disabledNotifier,
    openSocket: (url) => new WebSocket(url),
    printer: devicePrinter,
    RichTextEditor: DeviceRichTextEditor,
    recorder: createDeviceRecorder(),
    screenCapture: deviceScreenCapture,
    startPlayer: startDevicePlayer,
    tokens: deviceTokenStorage,
  };
}
