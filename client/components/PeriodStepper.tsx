import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "./IconButton";

interface PeriodStepperProps {
  /** Completes the buttons' names: "Previous week", "Next week". */
  periodName: string;
  hasNext: boolean;
  onStep: (step: 1 | -1) => void;
  children: ReactNode;
}

export function PeriodStepper({
  periodName,
  hasNext,
  onStep,
  children,
}: PeriodStepperProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        variant="plain"
        label={`Previous ${periodName}`}
        onPress={() => onStep(-1)}
      />
      <View style={styles.content}>{children}</View>
      <IconButton
        icon="chevron-right"
        variant="plain"
        label={`Next ${periodName}`}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: { flex: 1, alignItems: "center" },
});
