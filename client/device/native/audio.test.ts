import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio";
import * as Haptics from "expo-haptics";
import * as ExpoSpeech from "expo-speech";
import { Platform } from "react-native";

import { flushPromises } from "../../../dev/standIns/FakeClock";
import { setAppState } from "../../../dev/testing/setAppState";
import { releaseAudioSession } from "./audioSession";
import { createNativeFeedback } from "./nativeFeedback";
import { nativeSpeech } from "./nativeSpeech";

jest.mock("expo-audio", () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));
jest.mock("expo-haptics");
jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn() }));

let feedback;
let player;

async function speakText(text) {
  nativeSpeech.speakText(text);
  await flushPromises();
  return ExpoSpeech.speak.mock.lastCall?.[1];
}

async function playSound() {
  feedback.playSound("offer");
  await flushPromises();
}

function emitPlayerStatus(status) {
  player.addListener.mock.lastCall[1](status);
}

async function isSessionActive() {
  await flushPromises();
  return setIsAudioActiveAsync.mock.lastCall[0];
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(console, "warn").mockImplementation();
  setAppState("active");
  player = { addListener: jest.fn(), play: jest.fn(), seekTo: jest.fn() };
  createAudioPlayer.mockReturnValue(player);
  ExpoSpeech.stop.mockResolvedValue();
  feedback = createNativeFeedback();
});

afterEach(async () => {
  releaseAudioSession("speech");
  releaseAudioSession("offer");
  await flushPromises();
  jest.restoreAllMocks();
});

describe("speech", () => {
  test("it ducks music, and plays in silent mode and in the background", async () => {
    await speakText("Turn left");
    expect(setAudioModeAsync).toHaveBeenCalledWith({
      interruptionMode: "duckOthers",
      playsInSilentMode: true,
      shouldPlayInBackground: true,
    });
  });

  test("it names English in the form that the platform parses", async () => {
    const { language } = await speakText("Turn left");
    expect(language).toBe(Platform.select({ ios: "en-US", android: "en" }));
  });

  test("it stops the previous utterance first", async () => {
    await speakText("Turn left");
    const [stopOrder] = ExpoSpeech.stop.mock.invocationCallOrder;
    expect(stopOrder).toBeLessThan(ExpoSpeech.speak.mock.invocationCallOrder[0]);
  });

  test("of two immediate utterances only the second is spoken", async () => {
    nativeSpeech.speakText("Turn left");
    await speakText("Turn right");
    expect(ExpoSpeech.speak.mock.calls).toEqual([["Turn right", expect.anything()]]);
  });

  test("stopSpeaking cancels an utterance that has not started", async () => {
    nativeSpeech.speakText("Turn left");
    nativeSpeech.stopSpeaking();
    await flushPromises();
    expect(ExpoSpeech.speak).not.toHaveBeenCalled();
  });

  test("it recovers after the audio session was refused", async () => {
    setAudioModeAsync.mockRejectedValueOnce(new Error("A call is in progress"));
    await speakText("Turn left");
    await speakText("Turn right");
    expect(ExpoSpeech.speak.mock.calls).toEqual([["Turn right", expect.anything()]]);
  });
});

describe("feedback", () => {
  test("a repeated sound rewinds one player", async () => {
    await playSound();
    await playSound();
    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
    expect(player.seekTo.mock.calls).toEqual([[0], [0]]);
    expect(player.play).toHaveBeenCalledTimes(2);
  });

  test("in the background the sound is left to the notification", async () => {
    setAppState("background");
    await playSound();
    expect(player.play).not.toHaveBeenCalled();
  });

  test("a failed sound is logged", async () => {
    player.seekTo.mockRejectedValue(new Error("No output"));
    await playSound();
    expect(console.warn).toHaveBeenCalledWith('Playing sound "offer" failed', expect.any(Error));
  });

  test("a failed haptic is logged", async () => {
    Haptics.notificationAsync.mockRejectedValue(new Error("No vibrator"));
    feedback.playHaptic("warning");
    await flushPromises();
    expect(console.warn).toHaveBeenCalledTimes(1);
  });
});

describe("the iOS audio session", () => {
  beforeEach(() => void jest.replaceProperty(Platform, "OS", "ios"));

  test.each(["onDone", "onStopped", "onError"])(
    "is active until an utterance's %s",
    async (name) => {
      const callbacks = await speakText("Turn left");
      expect(await isSessionActive()).toBe(true);
      callbacks[name]();
      expect(await isSessionActive()).toBe(false);
    },
  );

  test("stays active when one utterance interrupts another", async () => {
    const { onStopped } = await speakText("Turn left");
    await speakText("Turn right");
    onStopped();
    expect(await isSessionActive()).toBe(true);
  });

  test("stays active for a sound that outlasts speech", async () => {
    await speakText("Turn left");
    await playSound();
    nativeSpeech.stopSpeaking();
    expect(await isSessionActive()).toBe(true);
  });

  test.each([
    [{ playing: false, currentTime: 0 }, true],
    [{ playing: true, currentTime: 0.5 }, true],
    [{ playing: false, currentTime: 0.5 }, false],
    [{ playing: true, didJustFinish: true }, false],
  ])("after player status %j has isActive %s", async (status, expected) => {
    await playSound();
    emitPlayerStatus(status);
    expect(await isSessionActive()).toBe(expected);
  });
});

test("Android's audio is never deactivated, which would disable later sounds", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  (await speakText("Turn left")).onDone();
  await flushPromises();
  expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
});
