import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CallDispatchButton } from "@/components/CallDispatchButton";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SectionLabel } from "@/components/SectionLabel";
import { UnitCard } from "@/components/UnitCard";
import { AppText } from "@/components/AppText";
import { spacing } from "@/constants/layout";
import { useAppStore } from "@/hooks/useAppStore";
import { isJobInProgress } from "@/lib/jobStatus";

import { DriverCard } from "./DriverCard";
import { ForgetUnitButton } from "./ForgetUnitButton";
import { SettingsList } from "./SettingsList";
import { SignOutButton } from "./SignOutButton";

export function ProfileScreen(): ReactElement | null {
  const driver = useAppStore("auth", (state) => state.driver);
  const hasJob = useAppStore("job", (state) => isJobInProgress(state.job));
  if (driver === null) return null;

  return (
    <Screen header={<ScreenHeader title="Profile" />} contentStyle={styles.content}>
      <DriverCard driver={driver} />
      <SectionLabel title="Charging unit" />
      <UnitCard unit={driver.unit}>
        <ForgetUnitButton isDisabled={hasJob} />
        {hasJob && (
          <AppText variant="caption" color="textMuted" align="center">
            Finish your job before you forget this unit.
          </AppText>
        )}
      </UnitCard>
      <SectionLabel title="Settings" />
      <SettingsList />
      <View style={styles.actions}>
        <CallDispatchButton icon="phone" />
        <SignOutButton isDisabled={hasJob} />
      </View>
      {hasJob && (
        <AppText variant="caption" color="textMuted" align="center">
          Finish your job before you sign out.
        </AppText>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-evenly",
    columnGap: spacing.sm,
  },
});
