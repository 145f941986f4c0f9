import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import type { EndReason, Job } from "@/api/types";
import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { radii, spacing } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { useTheme } from "@/hooks/useTheme";
import { endReasonLabels, getVehicleName, jobStatusLabels } from "@/lib/labels";

const BADGES: Record<
  EndReason,
  { icon: IconName; tone: "primary" | "info" | "warning" | "danger" }
> = {
  target: { icon: "check", tone: "primary" },
  full: { icon: "battery-charging", tone: "primary" },
  manual: { icon: "stop-circle", tone: "info" },
  fault: { icon: "alert-triangle", tone: "danger" },
  link_lost: { icon: "bluetooth", tone: "warning" },
};

export function OutcomeHeading({ job }: { job: Job }): ReactElement {
  const { colors, tints } = useTheme();
  const badgeSize = useIsShortScreen() ? 44 : 72;
  const endReason = job.session?.endReason;
  const { icon, tone } = BADGES[endReason ?? "fault"];
  const title = endReason ? endReasonLabels[endReason] : jobStatusLabels[job.status];
  useAnnouncement(title);

  return (
    <View style={styles.heading}>
      <Animated.View
        entering={ZoomIn.duration(280)}
        style={[styles.halo, { backgroundColor: tints[tone], padding: badgeSize / 6 }]}
      >
        <View
          style={[
            styles.badge,
            { backgroundColor: colors[tone], width: badgeSize, height: badgeSize },
          ]}
        >
          <Icon name={icon} size={badgeSize / 2} color="onPrimary" />
        </View>
      </Animated.View>
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {`${getVehicleName(job)} · •••\u00A0${job.plateSuffix}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  halo: { borderRadius: radii.pill, marginBottom: spacing.sm },
  badge: { borderRadius: radii.pill, alignItems: "center", justifyContent: "center" },
});
