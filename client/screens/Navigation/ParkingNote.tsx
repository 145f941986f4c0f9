import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import type { Job } from "@/api/types";
import { AppText } from "@/components/AppText";
import { BottomSheet } from "@/components/BottomSheet";
import { Icon } from "@/components/Icon";
import { SpringPressable } from "@/components/SpringPressable";
import { VehicleCard } from "@/components/VehicleCard";
import { radii, sizes, spacing } from "@/constants/layout";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { useTheme } from "@/hooks/useTheme";

/** Shows the start of the customer's note, and on a tap all of it with the vehicle. */
export function ParkingNote({ job }: { job: Job }): ReactElement {
  const { tints } = useTheme();
  const note = job.parkingNote;
  const isShortScreen = useIsShortScreen();
  const [isExpanded, setIsExpanded] = useState(false);
  const lineCount = job.status === "arriving" ? 4 : 2;

  return (
    <>
      <SpringPressable
        aria-label={`Parking note: ${note}`}
        accessibilityHint="Shows the whole note"
        onPress={() => setIsExpanded(true)}
        style={[styles.note, { backgroundColor: tints.warning }]}
      >
        <Icon name="info" color="warning" />
        <AppText
          variant="callout"
          numberOfLines={isShortScreen ? 1 : lineCount}
          style={styles.text}
        >
          {note}
        </AppText>
        <Icon name="chevron-right" size={16} color="textMuted" />
      </SpringPressable>
      <BottomSheet isVisible={isExpanded} title="Parking note" onClose={() => setIsExpanded(false)}>
        <VehicleCard vehicle={job} />
        <AppText selectable>{note}</AppText>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radii.input,
  },
  text: { flex: 1 },
});
