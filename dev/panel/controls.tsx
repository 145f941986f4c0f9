import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

// The panel has its own styles, which distinguish it from the product's UI.
export const panelColors = {
  background: "#24252E",
  chip: "#383A47",
  selected: "#C9CDFF",
  text: "#F2F3F8",
  muted: "#AEB2C4",
};

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

interface ChipProps {
  label: string;
  /** Set for a chip that shows a state. */
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  return (
    <Pressable
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      hitSlop={3}
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        isSelected && styles.selectedChip,
        pressed && styles.pressedChip,
      ]}
    >
      <Text style={[styles.text, isSelected && styles.selectedText]}>{label}</Text>
    </Pressable>
  );
}

export function PanelText({ children }: { children: ReactNode }): ReactElement {
  return <Text style={[styles.text, styles.line]}>{children}</Text>;
}

interface PanelAlertProps {
  message: string;
  onDismiss(): void;
}

export function PanelAlert({ message, onDismiss }: PanelAlertProps): ReactElement {
  return (
    <View role="alert" style={styles.alert}>
      <Text style={[styles.text, styles.alertText]}>⚠ {message}</Text>
      <Chip label="Dismiss" onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 5 },
  title: { color: panelColors.muted, fontSize: 11, fontWeight: "700", textTransform: "uppercase" },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  chip: {
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: 6,
    backgroundColor: panelColors.chip,
  },
  selectedChip: { backgroundColor: panelColors.selected },
  pressedChip: { opacity: 0.6 },
  text: { color: panelColors.text, fontSize: 13 },
  selectedText: { color: panelColors.background },
  alert: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: panelColors.chip,
  },
  alertText: { flex: 1 },
  line: { width: "100%" },
});
