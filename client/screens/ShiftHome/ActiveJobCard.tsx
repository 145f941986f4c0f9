import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ActiveJobStatus } from "@/components/ActiveJobStatus";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { VehicleRow } from "@/components/VehicleCard";
import { spacing } from "@/constants/layout";
import { useAppStore } from "@/hooks/useAppStore";
import { useTheme } from "@/hooks/useTheme";

export function ActiveJobCard(): ReactElement | null {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const job = useAppStore("job", (state) => state.job);
  if (job === null) return null;

  return (
    <Card style={[styles.card, { borderColor: colors.primary }]}>
      <ActiveJobStatus status={job.status} />
      <VehicleRow vehicle={job} />
      <Button label="Resume job" icon="arrow-right" onPress={() => navigation.navigate("Job")} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
