import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { App } from "../src/App";
import { createDeviceServices } from "../src/core/services/deviceServices";
import { getApiUrl } from "./apiUrl";
import { createBrowserServices } from "./stand-ins/browserServices";

const createServices = Platform.OS === "web" ? createBrowserServices : createDeviceServices;
const services = createServices(getApiUrl());

registerRootComponent(() => <App services={services} />);
