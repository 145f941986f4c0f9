import { isAxiosError } from "axios";
import { type ReactElement, useEffect, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useStore } from "zustand";

import accounts from "../accounts.json";
import type { Conditions } from "../world/conditions";
import type { World } from "../world/World";
import { Chip, PanelAlert, Section } from "./controls";
import { CustomerNotifications } from "./CustomerNotifications";

type SwitchName = {
  [Name in keyof Conditions]: Conditions[Name] extends boolean ? Name : never;
}[keyof Conditions];

interface DevPanelProps {
  world: World;
  receiverUrl: string;
}

/** About 170 m. */
const OFF_ROUTE_DEGREES = 0.0015;

export function DevPanel({ world, receiverUrl }: DevPanelProps): ReactElement {
  const conditions = useStore(world.conditions);
  const [message, setMessage] = useState("");
  useEffect(() => world.system.appSwitches.subscribe(setMessage), [world]);

  function renderAction(label: string, runAction: () => unknown): ReactElement {
    async function handlePress(): Promise<void> {
      setMessage("");
      try {
        await runAction();
      } catch (error) {
        setMessage(
          (isAxiosError(error) && error.response?.data.detail) || (error as Error).message,
        );
      }
    }
    return <Chip key={label} label={label} onPress={handlePress} />;
  }

  function renderSwitch(label: string, name: SwitchName): ReactElement {
    return (
      <Chip
        label={label}
        isSelected={conditions[name]}
        onPress={() => world.setConditions({ [name]: !conditions[name] })}
      />
    );
  }

  function renderChoice<Name extends keyof Conditions>(
    label: string,
    name: Name,
    value: Conditions[Name],
  ): ReactElement {
    return (
      <Chip
        label={label}
        isSelected={conditions[name] === value}
        onPress={() => world.setConditions({ [name]: value })}
      />
    );
  }

  function moveVanBy(degrees: number): Promise<void> {
    const { lat, lng } = world.van.position ?? world.getZoneCenter();
    return world.moveVan({ lat: lat + degrees, lng: lng + degrees });
  }

  return (
    <>
      <ScrollView aria-label="Dev controls" contentContainerStyle={styles.content}>
        <Section title="Fill in a test login">
          {Object.entries(accounts.drivers).map(([key, { email, password }]) =>
            renderAction(key, () => world.services.stores.signInForm.setState({ email, password })),
          )}
        </Section>
        <Section title="Simulation">
          {renderSwitch("Automatic", "isAutomatic")}
          {renderChoice("Paused", "speed", "paused")}
          {renderChoice("1×", "speed", "real")}
          {renderChoice("Fast", "speed", "fast")}
          {renderChoice("Fastest", "speed", "fastest")}
        </Section>
        <Section title="Customer">
          {renderAction("Create a request", () => world.requestCharge())}
          {renderAction("Withdraw the request", () => world.cancelRequest())}
        </Section>
        <Section title="Move the van">
          {renderAction("To the car", () => world.moveVanToCar())}
          {renderAction("Off the route", () => moveVanBy(OFF_ROUTE_DEGREES))}
          {renderAction("Out of the zone", () => moveVanBy(1))}
          {renderAction("To the zone's centre", () => world.moveVan(world.getZoneCenter()))}
        </Section>
        <Section title="Unit">
          {renderAction("Plug cable", () => world.plugCable())}
          {renderAction("Unplug", () => world.getPairedUnit().unplugCable())}
          {renderAction("Overheat", () => world.getPairedUnit().setFault("overheated"))}
          {renderAction("Clear fault", () => world.getPairedUnit().setFault(null))}
          {renderAction("Drain to 8%", () => world.getPairedUnit().setSoc(8))}
          {renderAction("Refill", () => world.getPairedUnit().setSoc(100))}
          {renderSwitch("In range", "isUnitInRange")}
        </Section>
        <Section title="Phone">
          {renderSwitch("Airplane mode", "isAirplaneMode")}
          {renderSwitch("Bluetooth on", "isBluetoothOn")}
          {renderChoice("Good GPS", "gps", "good")}
          {renderChoice("Weak GPS", "gps", "weak")}
          {renderChoice("No GPS", "gps", "none")}
        </Section>
        <Section title="Granted permissions">
          {renderSwitch("Bluetooth", "isBluetoothAllowed")}
          {renderSwitch("Notifications", "areNotificationsAllowed")}
          {renderChoice("Precise location", "locationPermission", "granted")}
          {renderChoice("Approximate", "locationPermission", "approximate")}
          {renderChoice("No location", "locationPermission", "denied")}
        </Section>
        <CustomerNotifications receiverUrl={receiverUrl} />
      </ScrollView>
      {message !== "" && <PanelAlert message={message} onDismiss={() => setMessage("")} />}
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: 12, padding: 12 } });
