import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { StatusPill } from "@/components/StatusPill";
import { spacing } from "@/constants/layout";
import { useAppStore } from "@/hooks/useAppStore";

export const GuidanceAlerts = memo(function GuidanceAlerts(): ReactElement {
  const isArriving = useAppStore("job", (state) => state.job?.status === "arriving");
  const isOffline = useAppStore("connection", (state) => state.status === "offline");
  const hasWeakGps = useAppStore("guidance", (state) => state.hasWeakGps);
  const hasRoute = useAppStore("guidance", (state) => state.route !== null);

  return (
    <View aria-live="polite" style={styles.row}>
      {isArriving && <StatusPill icon="map-pin" label="Arriving" />}
      {hasWeakGps && <StatusPill tone="warning" icon="crosshair" label="Weak GPS" />}
      {isOffline && (
        <StatusPill
          tone="warning"
          icon="cloud-off"
          label={hasRoute ? "Offline · route saved" : "Offline"}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, pointerEvents: "none" },
});
