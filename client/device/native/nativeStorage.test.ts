import * as SecureStore from "expo-secure-store";

import { nativeSecureStorage, nativeStorage } from "./nativeStorage";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test("a secret is readable on a locked phone and excluded from backups", async () => {
  await nativeSecureStorage.setItem("tokens", "value");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("tokens", "value", {
    keychainAccessible: "afterFirstUnlockThisDeviceOnly",
  });
});

test("an inaccessible keychain rejects instead of reporting no value", async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error("User interaction is not allowed"));
  await expect(nativeSecureStorage.getItem("tokens")).rejects.toThrow("not allowed");
});

test("removing a secret deletes its keychain item", async () => {
  await nativeSecureStorage.removeItem("tokens");
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith("tokens", expect.anything());
});

test("a stored value is listed and read until it is removed", async () => {
  await nativeStorage.setItem("job", "value");
  expect(await nativeStorage.getAllKeys()).toEqual(["job"]);
  expect(await nativeStorage.getItem("job")).toBe("value");
  await nativeStorage.removeItem("job");
  expect(await nativeStorage.getItem("job")).toBeNull();
});
