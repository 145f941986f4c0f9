import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { ListRow } from "@/components/ListRow";
import type { ScanResult } from "@/device/bluetooth";
import { useTheme } from "@/hooks/useTheme";
import type { UnitState } from "@/stores/unitStore";

const BAR_HEIGHTS = [6, 10, 14, 18];
const SIGNAL_LEVELS = [
  { minRssi: -60, barCount: 4, label: "Strong signal" },
  { minRssi: -72, barCount: 3, label: "Good signal" },
  { minRssi: -84, barCount: 2, label: "Fair signal" },
  { minRssi: -Infinity, barCount: 1, label: "Weak signal" },
];
const UNKNOWN_SIGNAL = { barCount: 0, label: "Signal unknown" };

interface UnitRowProps {
  result: ScanResult;
  /** The latest pairing attempt, if it was with this unit. */
  attempt: UnitState["pairingAttempt"];
  /** Omitted while any unit is being paired. */
  onPress?: () => void;
}

export function UnitRow({ result: { name, rssi }, attempt, onPress }: UnitRowProps): ReactElement {
  const { colors } = useTheme();
  const signal =
    SIGNAL_LEVELS.find(({ minRssi }) => rssi !== null && rssi >= minRssi) ?? UNKNOWN_SIGNAL;
  const isPairing = attempt?.errorCode === null;
  const attemptLabel = isPairing ? "Pairing…" : "Not paired";
  const signalBars = (
    <View aria-hidden style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.bar,
            { height, backgroundColor: index < signal.barCount ? colors.primary : colors.border },
          ]}
        />
      ))}
    </View>
  );

  return (
    <ListRow
      icon="battery-charging"
      tone="info"
      title={name ?? "Charging unit"}
      subtitle={attempt ? attemptLabel : signal.label}
      subtitleColor={attempt?.errorCode ? "danger" : "textMuted"}
      trailing={isPairing ? <ActivityIndicator aria-hidden color={colors.info} /> : signalBars}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", alignItems: "flex-end", gap: 3 },
  bar: { width: 4, borderRadius: 2 },
});
