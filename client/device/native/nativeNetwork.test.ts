import { addNetworkStateListener } from "expo-network";

import { nativeNetwork } from "./nativeNetwork";

jest.mock("axios", () => ({ getAdapter: (name) => `${name} adapter` }));
jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn() }));

let listener;
let nativeSocket;
let socket;

beforeEach(() => {
  nativeSocket = { send: jest.fn(), close: jest.fn() };
  globalThis.WebSocket = jest.fn(() => nativeSocket);
  listener = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  socket = nativeNetwork.openSocket("wss://dispatch.example.com/realtime", listener);
});

test("requests use XMLHttpRequest, whose timeout is native", () => {
  expect(nativeNetwork.httpAdapter).toBe("xhr adapter");
});

test("a socket relays its events", () => {
  nativeSocket.onopen();
  nativeSocket.onmessage({ data: "text" });
  nativeSocket.onclose({ code: 4401 });
  expect(listener.onOpen).toHaveBeenCalled();
  expect(listener.onMessage).toHaveBeenCalledWith("text");
  expect(listener.onClose).toHaveBeenCalledWith(4401);
});

test("a socket that opens after close is closed again", () => {
  socket.close();
  nativeSocket.onopen();
  expect(nativeSocket.close).toHaveBeenCalledTimes(2);
  expect(listener.onOpen).not.toHaveBeenCalled();
});

test.each([
  [true, true],
  [false, false],
  [undefined, true],
])("isConnected %s is reported as %s", (isConnected, expected) => {
  const onChange = jest.fn();
  nativeNetwork.onConnectivityChange(onChange);
  addNetworkStateListener.mock.lastCall[0]({ isConnected });
  expect(onChange).toHaveBeenCalledWith(expected);
});
