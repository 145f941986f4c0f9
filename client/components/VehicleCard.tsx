import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Job } from "@/api/types";
import { spacing } from "@/constants/layout";
import { applyOpacity } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { useHasLargeText } from "@/hooks/useHasLargeText";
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

interface VehicleRowProps extends VehicleProps {
  /** By default the name is truncated after two lines. */
  hasFullName?: boolean;
}

/** The content of `VehicleCard` without its frame, for sheets. */
export function VehicleRow({ vehicle, hasFullName = false }: VehicleRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const name = getVehicleName(vehicle);
  const target = getTargetLabel(vehicle, formatter);
  const paintColor = findPaintColor(vehicle.vehicleColor);

  return (
    <View
      accessible
      aria-label={`${name}, ${vehicle.vehicleColor} · ${target}, plate ending in ${[...vehicle.plateSuffix].join(" ")}`}
      style={hasLargeText ? styles.column : styles.row}
    >
      <View style={!hasLargeText && styles.text}>
        <AppText
          variant="subheading"
          numberOfLines={hasFullName ? undefined : 2}
          maxFontSizeMultiplier={1.5}
        >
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
          <AppText
            variant="callout"
            color="textMuted"
            maxFontSizeMultiplier={1.5}
            style={styles.text}
          >
            {`${vehicle.vehicleColor} · ${target.replaceAll(" ", "\u00A0")}`}
          </AppText>
        </View>
      </View>
      <View
        style={[
          styles.plate,
          hasLargeText && styles.stackedPlate,
          { borderColor: colors.textMuted },
        ]}
      >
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
      <VehicleRow vehicle={vehicle} hasFullName />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  column: { gap: spacing.sm },
  text: { flex: 1 },
  description: { flexDirection: "row", gap: 6 },
  swatch: { width: 12, height: 12, marginTop: spacing.xs, borderRadius: 6, borderWidth: 1 },
  plate: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: 8, borderWidth: 1 },
  stackedPlate: { alignSelf: "flex-start" },
  plateText: { letterSpacing: 1 },
});
