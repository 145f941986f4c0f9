import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import type { RadioOption } from "@/components/RadioList";
import { Switch } from "@/components/Switch";
import { spacing } from "@/constants/layout";
import { useAppStore } from "@/hooks/useAppStore";
import { useServices } from "@/hooks/useServices";
import type { SettingsState } from "@/stores/settingsStore";

import { ChoiceRow } from "./ChoiceRow";

const APPEARANCE_OPTIONS: RadioOption<SettingsState["appearance"]>[] = [
  { value: "system", label: "Automatic", icon: "smartphone" },
  { value: "light", label: "Light", icon: "sun" },
  { value: "dark", label: "Dark", icon: "moon" },
];

const DISTANCE_OPTIONS: RadioOption<SettingsState["distanceUnit"]>[] = [
  { value: "system", label: "Automatic" },
  { value: "km", label: "Kilometres" },
  { value: "mi", label: "Miles" },
];

export function SettingsList(): ReactElement {
  const { settings } = useServices();
  const { appearance, distanceUnit, isVoiceEnabled } = useAppStore("settings", (state) => state);

  return (
    <ListCard>
      <ListRow
        icon={isVoiceEnabled ? "volume-2" : "volume-x"}
        tone="info"
        title="Voice guidance"
        trailing={
          <View style={styles.switch}>
            <Switch
              label="Voice guidance"
              isOn={isVoiceEnabled}
              onChange={(isOn) => settings.updateSettings({ isVoiceEnabled: isOn })}
            />
          </View>
        }
      />
      <ChoiceRow
        icon="moon"
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => settings.updateSettings({ appearance: value })}
      />
      <ChoiceRow
        icon="map"
        label="Distances"
        options={DISTANCE_OPTIONS}
        value={distanceUnit}
        onChange={(value) => settings.updateSettings({ distanceUnit: value })}
      />
      <PermissionsRow />
      <SyncRow />
    </ListCard>
  );
}

function PermissionsRow(): ReactElement {
  const navigation = useNavigation();
  const missingCount = useAppStore(
    "permissions",
    ({ location, bluetooth, notifications }) =>
      [location, bluetooth, notifications].filter((status) => status !== "granted").length,
  );
  const row = {
    icon: "shield",
    title: "Permissions",
    onPress: () => navigation.navigate("Permissions"),
  } as const;

  if (missingCount === 0) return <ListRow {...row} value="All allowed" />;
  return (
    <ListRow {...row} tone="warning" valueColor="warning" value={`${missingCount} to allow`} />
  );
}

function SyncRow(): ReactElement {
  const navigation = useNavigation();
  const entryCount = useAppStore("outbox", (state) => state.entries.length);
  const rejectedCount = useAppStore(
    "outbox",
    (state) => state.entries.filter((entry) => entry.rejection).length,
  );
  const row = {
    icon: "refresh-cw",
    title: "Sync",
    onPress: () => navigation.navigate("Sync"),
  } as const;

  if (rejectedCount > 0)
    return (
      <ListRow {...row} tone="danger" valueColor="danger" value={`${rejectedCount} rejected`} />
    );
  if (entryCount > 0)
    return <ListRow {...row} tone="warning" valueColor="warning" value={`${entryCount} waiting`} />;
  return <ListRow {...row} value="Up to date" />;
}

const styles = StyleSheet.create({
  // The switch's touch target overlaps the row's padding, so that all rows have the same height.
  switch: { marginVertical: -spacing.sm },
});
