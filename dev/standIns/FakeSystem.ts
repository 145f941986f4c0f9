import type { Locale, System } from "@/device/system";
import { Emitter } from "@/lib/emitter";
import type { Coordinate } from "@/lib/geo";

export class FakeSystem implements System {
  locale: Locale = { languageTag: "en-US", timeZone: "America/New_York", distanceUnit: "mi" };
  readonly openedSettingsPages: string[] = [];
  readonly calledPhoneNumbers: string[] = [];
  readonly openedDestinations: Coordinate[] = [];
  /** Describes each switch to another app that a phone would make. */
  readonly appSwitches = new Emitter<string>();
  wakeLockCount = 0;
  private isAppInForeground = true;
  private readonly foregroundChanges = new Emitter<boolean>();
  readonly onForegroundChange = this.foregroundChanges.subscribe;

  getLocale(): Locale {
    return this.locale;
  }

  isInForeground(): boolean {
    return this.isAppInForeground;
  }

  setForeground(isInForeground: boolean): void {
    this.isAppInForeground = isInForeground;
    this.foregroundChanges.emit(isInForeground);
  }

  async openSettings(page: string): Promise<void> {
    this.openedSettingsPages.push(page);
    this.appSwitches.emit(`A phone would open its ${page} settings`);
  }

  async callPhoneNumber(phoneNumber: string): Promise<void> {
    this.calledPhoneNumbers.push(phoneNumber);
    this.appSwitches.emit(`A phone would call ${phoneNumber}`);
  }

  async openMapApp(destination: Coordinate): Promise<void> {
    this.openedDestinations.push(destination);
    this.appSwitches.emit("A phone would open its map app");
  }

  keepScreenAwake(): () => void {
    this.wakeLockCount += 1;
    return () => {
      this.wakeLockCount -= 1;
    };
  }
}
