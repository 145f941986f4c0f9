import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Driver } from "@/api/types";
import { AppText } from "@/components/AppText";
import { HeroCard } from "@/components/HeroCard";
import { radii, spacing } from "@/constants/layout";
import { applyOpacity } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { getInitials } from "@/lib/greeting";

const LONG_NAME_LENGTH = 22;

export function DriverCard({ driver }: { driver: Driver }): ReactElement {
  const { colors } = useTheme();
  const { displayName, vanPlate, zone } = driver;

  return (
    <HeroCard gradient="navy" style={styles.card}>
      <View
        aria-hidden
        style={[styles.avatar, { backgroundColor: applyOpacity(colors.onHero, 0.14) }]}
      >
        <AppText variant="heading" color="onHero" maxFontSizeMultiplier={1}>
          {getInitials(displayName)}
        </AppText>
      </View>
      <View accessible style={styles.text}>
        <AppText
          variant={displayName.length > LONG_NAME_LENGTH ? "subheading" : "heading"}
          color="onHero"
        >
          {displayName}
        </AppText>
        <AppText variant="callout" color="onHeroMuted">
          {vanPlate ? `${zone.name} · Van ${vanPlate}` : zone.name}
        </AppText>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    width: 60,
    height: 60,
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
});
