/** Compares what app.json and its plugins write into the native projects with what a release may declare. */
import { execFileSync } from "node:child_process";
import { isDeepStrictEqual } from "node:util";

import { buildExpoCommand } from "./expo";
import { ROOT_DIRECTORY } from "./paths";

interface ManifestElement {
  $: Record<string, string | undefined>;
}

interface NativeConfig {
  ios: { infoPlist: Record<string, unknown> };
  android: {
    manifest: {
      manifest: { "uses-permission": ManifestElement[]; application: [ManifestElement] };
    };
  };
}

const EXPECTED_SETTINGS = {
  androidPermissions: [
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_MICROPHONE",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "POST_NOTIFICATIONS",
    "RECORD_AUDIO",
    "VIBRATE",
  ],
  // The manifests of React Native and of Expo modules add these unless the app removes them.
  androidRemovedPermissions: [
    "READ_EXTERNAL_STORAGE",
    "READ_MEDIA_IMAGES",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ],
  androidAllowBackup: "false",
  androidUsesCleartextTraffic: undefined,
  // A build phase of expo-dev-launcher deletes its local network text from a release.
  iosUsageDescriptions: ["NSLocalNetworkUsageDescription", "NSMicrophoneUsageDescription"],
  iosBackgroundModes: ["audio"],
  iosTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
};

type SettingName = keyof typeof EXPECTED_SETTINGS;

function introspectConfig(): NativeConfig {
  const command = buildExpoCommand(["config", "--type=introspect", "--json"], {
    cwd: ROOT_DIRECTORY,
  });
  const json = execFileSync(command.executable, command.args, command.options).toString();
  return (JSON.parse(json) as { _internal: { modResults: NativeConfig } })._internal.modResults;
}

function getSettings({ android, ios }: NativeConfig): Record<SettingName, unknown> {
  const { manifest } = android.manifest;
  const application = manifest.application[0].$;

  function listPermissions(mergeRule: "remove" | undefined) {
    return manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] === mergeRule)
      .map(({ $ }) => $["android:name"]?.replace("android.permission.", ""))
      .sort();
  }

  return {
    androidPermissions: listPermissions(undefined),
    androidRemovedPermissions: listPermissions("remove"),
    androidAllowBackup: application["android:allowBackup"],
    androidUsesCleartextTraffic: application["android:usesCleartextTraffic"],
    iosUsageDescriptions: Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort(),
    iosBackgroundModes: ios.infoPlist.UIBackgroundModes,
    iosTransportSecurity: ios.infoPlist.NSAppTransportSecurity,
  };
}

export function findNativeConfigViolations(): string[] {
  const settings = getSettings(introspectConfig());
  return Object.entries(EXPECTED_SETTINGS).flatMap(([name, expected]) => {
    const actual = settings[name as SettingName];
    return isDeepStrictEqual(actual, expected)
      ? []
      : `${name} is ${JSON.stringify(actual)}; expected ${JSON.stringify(expected)}.`;
  });
}
