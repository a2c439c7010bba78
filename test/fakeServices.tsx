import { View } from "react-native";

import { FakeNotifier } from "../dev/FakeNotifier";
import type { Services } from "../src/core/services";
import type { Tokens } from "../src/core/services/tokens";
import { API_URL } from "./fakeApi";
import { createFakeSocket } from "./fakeSocket";
import { createFakeRecorder, createFakeStartPlayer } from "./fakeAudio";
import { createFakeFiles } from "./fakeFiles";

function createFakeConnectivity() {
  const listeners = new Set<() => void>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(value: boolean) {
      isOnline = value;
      listeners.forEach((listener) => listener());
    },
  };
}

export function createFakeTokenStorage(initialTokens: Tokens | null) {
  let storedTokens = initialTokens;
  return {
    loadTokens: async () => storedTokens,
    saveTokens: async (tokens) => void (storedTokens = tokens),
    clearTokens: async () => void (storedTokens = null),
  };
}

/** Select a date with `fireEvent(screen.getByTestId("date-picker"), "confirm", date)`. */
function FakeDatePicker(props) {
  return <View testID="date-picker" {...props} />;
}

/** Type with `fireEvent(screen.getByTestId("rich-text-editor"), "change", html)`. */
function FakeRichTextEditor({ ref: _ref, ...props }) {
  return <View testID="rich-text-editor" {...props} />;
}

export function createFakeServices(overrides: Partial<Services> = {}) {
  const files = createFakeFiles();
  return {
    apiUrl: API_URL,
    connectivity: createFakeConnectivity(),
    DatePicker: FakeDatePicker,
    fetch: jest.fn(),
    files,
    haptics: { playImpact: jest.fn(), playSuccess: jest.fn() },
    integrity: { checkIntegrity: jest.fn(async () => "passed") },
    links: { openUrl: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) },
    notifier: new FakeNotifier(),
    openSocket: jest.fn(createFakeSocket),
    printer: { printToFile: jest.fn((fileName, html) => files.writeTextFile(fileName, html)) },
    RichTextEditor: FakeRichTextEditor,
    recorder: createFakeRecorder(files),
    screenCapture: {
      blockCapture: jest.fn(async () => {}),
      releaseCapture: jest.fn(async () => {}),
      setSwitcherProtection: jest.fn(async () => {}),
    },
    startPlayer: createFakeStartPlayer(),
    tokens: createFakeTokenStorage(null),
    ...overrides,
  };
}
