import type { CharacteristicAddress } from "@/device/bluetooth";

export const UNIT_SERVICE_UUID = "7c1e0001-5b6a-4f0d-9a43-2d8e6b9f41c7";

/** Read: the unit's serial number and status. */
export const INFO_CHARACTERISTIC: CharacteristicAddress = {
  serviceUuid: UNIT_SERVICE_UUID,
  characteristicUuid: "7c1e0002-5b6a-4f0d-9a43-2d8e6b9f41c7",
};

/** Write with response: framed commands. */
export const COMMAND_CHARACTERISTIC: CharacteristicAddress = {
  serviceUuid: UNIT_SERVICE_UUID,
  characteristicUuid: "7c1e0003-5b6a-4f0d-9a43-2d8e6b9f41c7",
};

/** Notify: framed responses and events. */
export const MESSAGE_CHARACTERISTIC: CharacteristicAddress = {
  serviceUuid: UNIT_SERVICE_UUID,
  characteristicUuid: "7c1e0004-5b6a-4f0d-9a43-2d8e6b9f41c7",
};
