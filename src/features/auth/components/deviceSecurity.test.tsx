import { act, screen, userEvent } from "@testing-library/react-native";
import * as Application from "expo-application";
import * as Device from "expo-device";
import * as ScreenCapture from "expo-screen-capture";
import { AppState, Platform, Text } from "react-native";

import { buildMember, renderPage } from "../../../../test";
import { deviceIntegrity } from "../../../core/services/integrity";
import { deviceScreenCapture } from "../../../core/services/screenCapture";
import { useScreenMasking } from "../../../hooks/useScreenMasking";
import { IntegrityGate } from "./IntegrityGate";
import { TaskSwitcherMask } from "./TaskSwitcherMask";

jest.mock("expo-application", () => ({ __esModule: true }));
jest.mock("expo-constants", () => ({
  expoConfig: jest.requireActual("../../../../app.json").expo,
}));
jest.mock("expo-device", () => ({ __esModule: true, isRootedExperimentalAsync: jest.fn() }));
jest.mock("expo-screen-capture", () => ({
  allowScreenCaptureAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));

beforeEach(() => jest.useFakeTimers());

describe("integrity", () => {
  function renderGate({ isDevice = true, applicationId = "app.quorate", isRooted = false } = {}) {
    Object.assign(Device, { isDevice });
    Object.assign(Application, { applicationId });
    jest.mocked(Device.isRootedExperimentalAsync).mockResolvedValue(isRooted);
    const GatedPage = () => (
      <IntegrityGate>
        <Text>Content</Text>
      </IntegrityGate>
    );
    return renderPage(GatedPage, { services: { integrity: deviceIntegrity } });
  }

  test("an ordinary phone passes", async () => {
    await renderGate();
    expect(screen.getByText("Content")).toBeOnTheScreen();
  });

  test.each([
    [{ isDevice: false }, /emulator/],
    [{ isRooted: true }, /rooted or jailbroken/],
    [{ applicationId: "com.example.copy" }, /has been changed/],
  ])("%j is blocked with its reason", async (device, reason) => {
    await renderGate(device);
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.queryByText("Content")).toBeNull();
  });

  test("a check that throws blocks until a retry passes", async () => {
    jest.mocked(Device.isRootedExperimentalAsync).mockRejectedValueOnce(new Error("Failed"));
    await renderGate();
    expect(screen.queryByText("Content")).toBeNull();
    await userEvent.press(screen.getByRole("button", { name: "Retry" }));
    expect(await screen.findByText("Content")).toBeOnTheScreen();
  });
});

describe("masking", () => {
  function MaskedPage() {
    useScreenMasking();
    return null;
  }

  function renderMasked(Page, maskScreens = true) {
    jest.clearAllMocks();
    return renderPage(Page, {
      member: buildMember({ organisation: { maskScreens } }),
      services: { screenCapture: deviceScreenCapture },
    });
  }

  function setAppState(appState) {
    AppState.currentState = appState;
    const { calls } = jest.mocked(AppState.addEventListener).mock;
    return act(async () => calls.forEach(([, listener]) => listener(appState)));
  }

  test("capture is blocked while the page is focused", async () => {
    const { goBack } = await renderMasked(MaskedPage);
    const [[captureKey]] = jest.mocked(ScreenCapture.preventScreenCaptureAsync).mock.calls;
    expect(ScreenCapture.allowScreenCaptureAsync).not.toHaveBeenCalled();
    await goBack();
    expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalledWith(captureKey);
  });

  test("capture stays allowed with masking off", async () => {
    await renderMasked(MaskedPage, false);
    expect(ScreenCapture.preventScreenCaptureAsync).not.toHaveBeenCalled();
  });

  test("the task switcher gets the platform's own protection", async () => {
    await renderMasked(TaskSwitcherMask);
    expect(
      Platform.select({
        ios: ScreenCapture.enableAppSwitcherProtectionAsync,
        android: ScreenCapture.preventScreenCaptureAsync,
      }),
    ).toHaveBeenCalledTimes(1);
  });

  test("the app is covered only while it is inactive", async () => {
    await renderMasked(TaskSwitcherMask);
    await setAppState("inactive");
    expect(screen.getByTestId("task-switcher-mask")).toBeOnTheScreen();
    await setAppState("active");
    expect(screen.queryByTestId("task-switcher-mask")).toBeNull();
  });

  test("the app is not covered with masking off", async () => {
    await renderMasked(TaskSwitcherMask, false);
    await setAppState("background");
    expect(screen.queryByTestId("task-switcher-mask")).toBeNull();
  });
});
