import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Job } from "@/api/types";
import { spacing } from "@/constants/layout";
import { applyOpacity } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { useTheme } from "@/hooks/useTheme";
import { getTargetLabel, getVehicleName } from "@/lib/labels";
import { findPaintColor } from "@/lib/vehicleColor";

import { AppText } from "./AppText";
import { Card } from "./Card";

interface VehicleProps {
  /** A Job or an Offer. */
  vehicle: Pick<
    Job,
    "vehicleMake" | "vehicleModel" | "vehicleColor" | "plateSuffix" | "targetKwh" | "targetSoc"
  >;
}

/** The content of `VehicleCard` without its frame, for sheets. */
export function VehicleRow({ vehicle }: VehicleProps): ReactElement {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const name = getVehicleName(vehicle);
  const description = `${vehicle.vehicleColor} · ${getTargetLabel(vehicle, formatter)}`;
  const paintColor = findPaintColor(vehicle.vehicleColor);

  return (
    <View
      accessible
      aria-label={`${name}, ${description}, plate ending in ${[...vehicle.plateSuffix].join(" ")}`}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="subheading" numberOfLines={2}>
          {name}
        </AppText>
        <View style={styles.description}>
          {paintColor && (
            <View
              style={[
                styles.swatch,
                { backgroundColor: paintColor, borderColor: applyOpacity(colors.textMuted, 0.6) },
              ]}
            />
          )}
          <AppText variant="callout" color="textMuted" style={styles.text}>
            {description}
          </AppText>
        </View>
      </View>
      <View style={[styles.plate, { borderColor: colors.textMuted }]}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.3} style={styles.plateText}>
          ••• {vehicle.plateSuffix}
        </AppText>
      </View>
    </View>
  );
}

export function VehicleCard({ vehicle }: VehicleProps): ReactElement {
  return (
    <Card>
      <VehicleRow vehicle={vehicle} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
  description: { flexDirection: "row", gap: 6 },
  swatch: { width: 12, height: 12, marginTop: spacing.xs, borderRadius: 6, borderWidth: 1 },
  plate: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: 8, borderWidth: 1 },
  plateText: { letterSpacing: 1 },
});
