import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { Skeleton } from "@/components/Skeleton";
import { spacing } from "@/constants/layout";
import type { Tone } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import type { Totals } from "@/lib/history/totals";

export interface TotalsProps {
  totals: Totals | undefined;
  isLoading: boolean;
}

export function TodayTiles({ totals, isLoading }: TotalsProps): ReactElement {
  const { formatNumber } = useFormatter();
  return (
    <View style={styles.row}>
      <TotalTile
        icon="check-circle"
        tone="info"
        label="Jobs today"
        value={totals && formatNumber(totals.jobCount)}
        isLoading={isLoading}
      />
      <TotalTile
        icon="zap"
        tone="primary"
        label="kWh today"
        value={totals && formatNumber(totals.energyKwh, 2)}
        isLoading={isLoading}
      />
    </View>
  );
}

interface TotalTileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string | undefined;
  isLoading: boolean;
}

function TotalTile({ icon, tone, label, value, isLoading }: TotalTileProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const isShortScreen = useIsShortScreen();
  return (
    <Card
      accessible
      aria-busy={isLoading}
      aria-label={`${label}: ${value ?? "not loaded"}`}
      style={[styles.tile, isShortScreen && styles.compactTile, !hasLargeText && styles.inlineTile]}
    >
      <IconTile icon={icon} tone={tone} size={isShortScreen ? 32 : 40} />
      <View style={styles.text}>
        {isLoading ? (
          <Skeleton width={44} height={20} style={styles.skeleton} />
        ) : (
          <AppText variant="heading">{value ?? "–"}</AppText>
        )}
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  tile: { flex: 1, gap: spacing.md },
  compactTile: { gap: spacing.sm, padding: spacing.md },
  inlineTile: { flexDirection: "row", alignItems: "center" },
  text: { flexShrink: 1 },
  skeleton: { marginVertical: spacing.xs },
});
