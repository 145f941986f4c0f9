import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radii, spacing } from "@/constants/layout";
import type { Tone } from "@/constants/theme";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";
import { ErrorNotice } from "./ErrorNotice";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Overlay } from "./Overlay";
import { Scrim } from "./Scrim";

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** null removes the cancel button, for a dialog that only informs. */
  cancelLabel?: string | null;
  /** Also called by the scrim and by Android's back button. */
  onCancel: () => void;
  icon?: IconName;
  tone?: Tone;
  isPending?: boolean;
  errorMessage?: string | null;
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  onConfirm,
  cancelLabel = "Cancel",
  onCancel,
  icon = "help-circle",
  tone = "primary",
  isPending = false,
  errorMessage,
  children,
}: ConfirmDialogProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;

  function cancelUnlessPending(): void {
    if (!isPending) onCancel();
  }

  return (
    <Overlay
      label={title}
      onDismiss={cancelUnlessPending}
      style={[
        styles.overlay,
        { paddingTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      <Scrim onPress={cancelUnlessPending} />
      <Animated.View entering={FadeInDown.duration(200)} style={styles.frame}>
        <Card style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <View style={styles.summary}>
              <IconTile icon={icon} tone={tone} size={56} />
              <AppText variant="heading" role="heading" align="center">
                {title}
              </AppText>
              <AppText color="textMuted" align="center">
                {message}
              </AppText>
            </View>
            {children}
            <ErrorNotice message={errorMessage} />
          </ScrollView>
          <Button
            label={confirmLabel}
            tone={tone === "danger" ? "danger" : "primary"}
            isPending={isPending}
            onPress={onConfirm}
          />
          {cancelLabel !== null && (
            <Button
              label={cancelLabel}
              variant="text"
              tone="neutral"
              isDisabled={isPending}
              onPress={onCancel}
            />
          )}
        </Card>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: "center", justifyContent: "center", paddingHorizontal: spacing.xl },
  frame: { flexShrink: 1, width: "100%", maxWidth: 380 },
  dialog: { flexShrink: 1, gap: spacing.sm, padding: spacing.xl, borderRadius: radii.sheet },
  content: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  summary: { alignItems: "center", gap: spacing.md },
});
