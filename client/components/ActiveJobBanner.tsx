import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "@/constants/layout";
import { useAppStore } from "@/hooks/useAppStore";
import { useTheme } from "@/hooks/useTheme";
import { getVehicleName, jobStatusLabels } from "@/lib/labels";

import { ActiveJobStatus } from "./ActiveJobStatus";
import { AppText } from "./AppText";
import { SpringPressable } from "./SpringPressable";

export function ActiveJobBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { colors, tints } = useTheme();
  const job = useAppStore("job", (state) => state.job);
  if (job === null) return null;

  return (
    <SpringPressable
      aria-label={`Resume job: ${getVehicleName(job)}, ${jobStatusLabels[job.status]}`}
      haptic="impact"
      onPress={() => navigation.navigate("Job")}
      style={[styles.banner, { backgroundColor: tints.primary }]}
    >
      <View style={styles.text}>
        <ActiveJobStatus status={job.status} />
        <AppText variant="bodyStrong" numberOfLines={1}>
          {getVehicleName(job)}
        </AppText>
      </View>
      <View style={[styles.chip, { backgroundColor: colors.primary }]}>
        <AppText variant="calloutStrong" color="onPrimary" maxFontSizeMultiplier={1.3}>
          Resume
        </AppText>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    boxShadow: "0 -4px 20px rgba(0, 0, 0, 0.14)",
  },
  text: { flex: 1 },
  chip: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: radii.pill },
});
