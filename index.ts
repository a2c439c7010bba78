import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./src/App";
import { createDeviceServices } from "./src/core/services/deviceServices";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL is not set.");

const services = createDeviceServices(apiUrl.replace(/\/+$/, ""));

registerRootComponent(() => createElement(App, { services }));
