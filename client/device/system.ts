import type { Unsubscribe } from "@/lib/emitter";
import type { Coordinate } from "@/lib/geo";

export interface Locale {
  /** BCP 47 tag, such as "en-US". */
  languageTag: string;
  /** IANA name, such as "Europe/Berlin". */
  timeZone: string;
  distanceUnit: "km" | "mi";
}

export interface System {
  getLocale(): Locale;
  isInForeground(): boolean;
  onForegroundChange(listener: (isInForeground: boolean) => void): Unsubscribe;
  openSettings(page: "app" | "bluetooth" | "location"): Promise<void>;
  callPhoneNumber(phoneNumber: string): Promise<void>;
  openMapApp(destination: Coordinate): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
}
