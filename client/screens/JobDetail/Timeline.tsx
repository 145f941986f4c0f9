import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { JobStatus } from "@/api/types";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { spacing } from "@/constants/layout";
import type { Tone } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { useTheme } from "@/hooks/useTheme";
import type { FinishedJob } from "@/lib/history/jobList";
import { createTimeline, type TimelineEvent } from "@/lib/history/timeline";
import { jobStatusLabels } from "@/lib/labels";

const TILE_SIZE = 32;
const CONNECTOR_WIDTH = 2;

const STEP_TILES: Record<JobStatus, { icon: IconName; tone: Tone }> = {
  requested: { icon: "inbox", tone: "neutral" },
  offered: { icon: "bell", tone: "neutral" },
  accepted: { icon: "thumbs-up", tone: "info" },
  en_route: { icon: "navigation", tone: "info" },
  arriving: { icon: "radio", tone: "info" },
  on_site: { icon: "map-pin", tone: "info" },
  charging: { icon: "zap", tone: "primary" },
  charged: { icon: "battery-charging", tone: "primary" },
  completed: { icon: "check", tone: "primary" },
  cancelled: { icon: "x", tone: "neutral" },
  failed: { icon: "zap-off", tone: "danger" },
};

interface TimelineProps {
  job: FinishedJob;
  events: readonly TimelineEvent[];
}

export function Timeline({ job, events }: TimelineProps): ReactElement {
  const { colors } = useTheme();
  const { formatTime } = useFormatter();
  return (
    <Card>
      {createTimeline(job, events).map(({ status, time }, index) => (
        <View
          key={status}
          accessible
          aria-label={`${jobStatusLabels[status]} at ${formatTime(time)}`}
        >
          {index > 0 && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
          <View style={styles.step}>
            <IconTile {...STEP_TILES[status]} size={TILE_SIZE} />
            <AppText
              variant={status === job.status ? "bodyStrong" : "body"}
              maxFontSizeMultiplier={1.6}
              style={styles.label}
            >
              {jobStatusLabels[status]}
            </AppText>
            <AppText variant="callout" color="textMuted" maxFontSizeMultiplier={1.2}>
              {formatTime(time)}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  label: { flex: 1 },
  connector: {
    width: CONNECTOR_WIDTH,
    height: spacing.md,
    marginStart: (TILE_SIZE - CONNECTOR_WIDTH) / 2,
  },
});
