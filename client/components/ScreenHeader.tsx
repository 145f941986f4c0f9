import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/layout";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface ScreenHeaderProps {
  title: string;
  /** An uppercase line above the title. */
  overline?: string;
  /** Shows a back button. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  overline,
  onBack,
  trailing,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevron-left" label="Back" onPress={onBack} />}
      <View style={styles.titles}>
        {overline ? (
          <AppText variant="label" color="textMuted" maxFontSizeMultiplier={1.3}>
            {overline}
          </AppText>
        ) : null}
        <AppText
          variant="title"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.75}
        >
          {title}
        </AppText>
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: 52 },
  titles: { flex: 1 },
  trailing: { maxWidth: "55%" },
});
