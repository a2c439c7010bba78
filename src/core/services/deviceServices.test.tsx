import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import NetInfo from "@react-native-community/netinfo";
import { fireEvent, render, screen } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import * as Linking from "expo-linking";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";

import "../i18n";
import { createDeviceConnectivity } from "./connectivity";
import { DeviceDatePicker } from "./DatePicker";
import { deviceHaptics } from "./haptics";
import { deviceLinks } from "./links";
import { deviceTokenStorage } from "./tokens";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));
jest.mock("expo-linking", () => ({ openURL: jest.fn() }));
jest.mock("expo-secure-store", () => {
  const entries = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after-first-unlock",
    getItemAsync: async (key) => entries.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => entries.set(key, value)),
    deleteItemAsync: async (key) => entries.delete(key),
  };
});

describe("token storage", () => {
  const tokens = { accessToken: "access", refreshToken: "refresh" };

  test("saved tokens load until they are cleared", async () => {
    await deviceTokenStorage.saveTokens(tokens);
    expect(await deviceTokenStorage.loadTokens()).toEqual(tokens);
    await deviceTokenStorage.clearTokens();
    expect(await deviceTokenStorage.loadTokens()).toBeNull();
  });

  test("tokens stay readable while the device is locked", async () => {
    await deviceTokenStorage.saveTokens(tokens);
    expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
      keychainAccessible: "after-first-unlock",
    });
  });
});

describe("connectivity", () => {
  test("reachability is probed at the API", () => {
    createDeviceConnectivity("https://api.example.com");
    expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(
      "https://api.example.com/health",
    );
  });

  test.each([
    [{ isConnected: true, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
  ])("%j gives isOnline %s", (networkState, expectedIsOnline) => {
    const connectivity = createDeviceConnectivity("https://api.example.com");
    const listener = jest.fn();
    connectivity.subscribe(listener);
    NetInfo.addEventListener.mock.lastCall[0](networkState);
    expect(connectivity.isOnline()).toBe(expectedIsOnline);
    expect(listener).toHaveBeenCalledTimes(expectedIsOnline ? 0 : 1);
  });
});

test("openUrl rejects when no app handles the URL", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("No handler"));
  await expect(deviceLinks.openUrl("otpauth://totp/x")).rejects.toThrow("No handler");
});

test("playSuccess plays the success feedback", () => {
  deviceHaptics.playSuccess();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith("success");
});

describe("date picker", () => {
  const initialValue = new Date(2027, 2, 9, 10, 0);
  const selectedDate = new Date(2027, 2, 12, 10, 0);
  const selectedTime = new Date(2027, 2, 12, 15, 30);
  const onConfirm = jest.fn();
  const onDismiss = jest.fn();

  function createPicker(mode) {
    return (
      <DeviceDatePicker
        mode={mode}
        value={new Date(initialValue)}
        onConfirm={onConfirm}
        onDismiss={onDismiss}
      />
    );
  }

  if (Platform.OS === "android") {
    const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

    test("date mode confirms after one dialog", () => {
      render(createPicker("date"));
      getOpenDialog().onValueChange({}, selectedDate);
      expect(onConfirm.mock.calls).toEqual([[selectedDate]]);
    });

    test("datetime mode asks for the time of the selected date", () => {
      render(createPicker("datetime"));
      getOpenDialog().onValueChange({}, selectedDate);
      expect(getOpenDialog()).toMatchObject({ mode: "time", value: selectedDate });
      getOpenDialog().onValueChange({}, selectedTime);
      expect(onConfirm.mock.calls).toEqual([[selectedTime]]);
    });

    test("dismissing the time dialog discards the date", () => {
      render(createPicker("datetime"));
      getOpenDialog().onValueChange({}, selectedDate);
      getOpenDialog().onDismiss();
      expect(onDismiss).toHaveBeenCalledTimes(1);
      expect(onConfirm).not.toHaveBeenCalled();
    });

    test("a re-render does not reopen the dialog", () => {
      render(createPicker("date"));
      screen.rerender(createPicker("date"));
      expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });
  } else {
    function selectTime() {
      render(createPicker("datetime"));
      fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, selectedTime);
    }

    test("Done confirms the selected value", () => {
      selectTime();
      fireEvent.press(screen.getByRole("button", { name: "Done" }));
      expect(onConfirm.mock.calls).toEqual([[selectedTime]]);
    });

    test("Cancel discards the selected value", () => {
      selectTime();
      fireEvent.press(screen.getByRole("button", { name: "Cancel" }));
      expect(onDismiss).toHaveBeenCalledTimes(1);
      expect(onConfirm).not.toHaveBeenCalled();
    });
  }
});
