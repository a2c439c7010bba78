import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { App } from "../src/App";
import { createDeviceServices } from "../src/core/services/deviceServices";
import { getApiUrl } from "./apiUrl";
import { createBrowserServices } from "./stand-ins/browserServices";
import { simulatorIntegrity } from "./stand-ins/integrity";

const services =
  Platform.OS === "web"
    ? createBrowserServices(getApiUrl())
    : { ...createDeviceServices(getApiUrl()), integrity: simulatorIntegrity };

registerRootComponent(() => <App services={services} />);
