import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { radii, spacing } from "@/constants/layout";
import { heroGradients } from "@/constants/theme";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";

export const BANNER_ICON_SIZE = 52;
/** The banner floats over the map and cannot scroll, so its text grows less than elsewhere. */
export const BANNER_FONT_SCALE = 1.3;

interface BannerCardProps {
  /** Green for an instruction, navy for a state without one. */
  palette: keyof typeof heroGradients;
  icon: ReactNode;
  title: string;
  /** Sets `title` as the screen's dominant figure. */
  isFigure?: boolean;
  message: string;
  footer?: ReactNode;
}

export function BannerCard({
  palette,
  icon,
  title,
  isFigure = false,
  message,
  footer,
}: BannerCardProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  const [footerColor, backgroundColor] = heroGradients[palette];
  const figureVariant = isShortScreen ? "title" : "figureSmall";
  return (
    <View accessible style={[styles.card, { backgroundColor }]}>
      <View style={[styles.body, isShortScreen && styles.shortBody]}>
        <View aria-hidden style={styles.icon}>
          {icon}
        </View>
        <View style={styles.text}>
          <AppText variant={isFigure ? figureVariant : "heading"} color="onHero">
            {title}
          </AppText>
          <AppText
            variant={isFigure && !isShortScreen ? "subheading" : "bodyStrong"}
            color={isFigure ? "onHero" : "onHeroMuted"}
            numberOfLines={3}
            maxFontSizeMultiplier={BANNER_FONT_SCALE}
          >
            {message}
          </AppText>
        </View>
      </View>
      {footer ? (
        <View style={[styles.footer, { backgroundColor: footerColor }]}>{footer}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero, boxShadow: "0 8px 24px rgba(0, 0, 0, 0.3)" },
  body: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.md,
  },
  shortBody: {
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
  },
  icon: { width: BANNER_ICON_SIZE, alignItems: "center" },
  text: { flex: 1 },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
  },
});
