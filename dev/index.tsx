import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { App } from "../src/App";
import { createDeviceServices } from "../src/core/services/deviceServices";
import { getApiUrl } from "./apiUrl";
import { FakeNotifier } from "./FakeNotifier";
import { ScreenDriver } from "./ScreenDriver";
import { createBrowserServices } from "./stand-ins/browserServices";
import { simulatorIntegrity } from "./stand-ins/integrity";

const platformServices =
  Platform.OS === "web"
    ? createBrowserServices(getApiUrl())
    : { ...createDeviceServices(getApiUrl()), integrity: simulatorIntegrity };

// In the debugger's console, `fakeNotifier.emitMessage()` sends a test push message.
const fakeNotifier = new FakeNotifier();
Object.assign(globalThis, { fakeNotifier });

const services = { ...platformServices, notifier: fakeNotifier };

registerRootComponent(() => (
  <App services={services}>{Platform.OS === "web" && <ScreenDriver />}</App>
));
