import * as Application from "expo-application";
import Constants from "expo-constants";
import * as Device from "expo-device";
import { Platform } from "react-native";

export type IntegrityVerdict = "passed" | "emulator" | "rooted" | "repackaged";

export interface Integrity {
  checkIntegrity(): Promise<IntegrityVerdict>;
}

function getConfiguredApplicationId(): string | undefined {
  const config = Constants.expoConfig;
  return Platform.OS === "ios" ? config?.ios?.bundleIdentifier : config?.android?.package;
}

export const deviceIntegrity: Integrity = {
  async checkIntegrity() {
    if (!Device.isDevice) return "emulator";
    if (Application.applicationId !== getConfiguredApplicationId()) return "repackaged";
    return (await Device.isRootedExperimentalAsync()) ? "rooted" : "passed";
  },
};
