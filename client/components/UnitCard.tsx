import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Unit } from "@/api/types";
import { spacing } from "@/constants/layout";
import { toneColorNames } from "@/constants/theme";
import { useAppStore } from "@/hooks/useAppStore";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useFormatter } from "@/hooks/useFormatter";
import { useServices } from "@/hooks/useServices";
import { useUnitBattery } from "@/hooks/useUnitBattery";
import { useUnitLinkStatus } from "@/hooks/useUnitLinkStatus";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";
import { ErrorNotice } from "./ErrorNotice";
import { IconTile } from "./IconTile";
import { ListCard } from "./ListCard";
import { ListRow } from "./ListRow";
import { ProgressBar } from "./ProgressBar";

interface UnitCardProps {
  unit: Unit | null;
  /** Shown at the end of a paired unit's card. */
  children?: ReactNode;
}

/** The paired unit with its battery and link, or the way to pair one. */
export function UnitCard({ unit, children }: UnitCardProps): ReactElement {
  const navigation = useNavigation();
  if (unit) return <PairedUnitCard unit={unit}>{children}</PairedUnitCard>;
  return (
    <ListCard>
      <ListRow
        icon="bluetooth"
        tone="info"
        title="Pair a unit"
        subtitle="No unit is paired yet"
        onPress={() => navigation.navigate("PairUnit")}
      />
    </ListCard>
  );
}

function PairedUnitCard({ unit, children }: UnitCardProps & { unit: Unit }): ReactElement {
  const services = useServices();
  const { formatEnergy, formatPercent } = useFormatter();
  const { soc, isLow } = useUnitBattery();
  const link = useUnitLinkStatus();
  const availableEnergy = useAppStore("unit", ({ linkState, availableKwh }) =>
    linkState === "connected" && availableKwh !== null
      ? formatEnergy(Math.floor(availableKwh))
      : null,
  );
  const connection = useAsyncAction(() => services.unit.connectUnit());
  const batteryTone = isLow ? "danger" : "primary";

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={isLow ? "battery" : "battery-charging"} tone={batteryTone} />
        <View style={styles.titles}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {unit.id}
          </AppText>
          <AppText
            variant="caption"
            color={link.tone === "primary" ? "textMuted" : toneColorNames[link.tone]}
          >
            {availableEnergy ? `${link.pillLabel} · ${availableEnergy} available` : link.title}
          </AppText>
        </View>
        {soc !== null && (
          <AppText variant="heading" color={isLow ? "danger" : "textPrimary"}>
            {formatPercent(soc)}
          </AppText>
        )}
      </View>
      {soc !== null && (
        <ProgressBar
          label={availableEnergy ? "Unit battery" : "Unit battery, last reading"}
          progress={soc / 100}
          tone={availableEnergy ? batteryTone : "neutral"}
        />
      )}
      {link.action && <Button {...link.action} variant="tinted" onPress={connection.runAction} />}
      {link.action && <ErrorNotice message={connection.errorMessage} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1 },
});
