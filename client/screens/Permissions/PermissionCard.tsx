import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ErrorNotice } from "@/components/ErrorNotice";
import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { StatusPill } from "@/components/StatusPill";
import { spacing } from "@/constants/layout";
import type { LocationPermission } from "@/device/location";
import { useAppStore } from "@/hooks/useAppStore";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useServices } from "@/hooks/useServices";
import type { PermissionKind } from "@/stores/permissionsStore";

const STATUS_LABELS: Record<LocationPermission, string> = {
  granted: "Allowed",
  requestable: "Not set",
  denied: "Denied",
  approximate: "Approximate",
  disabled: "Turned off",
};

interface PermissionCardProps {
  kind: PermissionKind;
  icon: IconName;
  title: string;
  purpose: string;
}

export function PermissionCard({ kind, icon, title, purpose }: PermissionCardProps): ReactElement {
  const { permissions } = useServices();
  const status = useAppStore("permissions", (state) => state[kind]);
  const fix = useAsyncAction(() => permissions.fixPermission(kind));
  const tone = status === "granted" ? "primary" : "warning";
  const fixLabel = status === "requestable" ? "Allow" : "Open settings";

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <AppText variant="bodyStrong" role="heading" style={styles.title}>
          {title}
        </AppText>
        <StatusPill
          label={STATUS_LABELS[status]}
          tone={tone}
          icon={status === "granted" ? "check" : undefined}
        />
      </View>
      <AppText variant="callout" color="textMuted">
        {purpose}
      </AppText>
      {status !== "granted" && (
        <Button
          label={fixLabel}
          aria-label={`${fixLabel}: ${title}`}
          variant="tinted"
          isPending={fix.isPending}
          onPress={fix.runAction}
        />
      )}
      <ErrorNotice message={fix.errorMessage} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.md },
  title: { flexGrow: 1 },
});
