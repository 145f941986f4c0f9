import { type ReactElement, type ReactNode, useState } from "react";
import {
  type RefreshControlProps,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "@/constants/layout";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useTheme } from "@/hooks/useTheme";

const CONTENT_BOTTOM_PADDING = spacing.lg;

interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content. */
  footer?: ReactNode;
  /** Drawn behind everything, also under the status bar. */
  backdrop?: ReactNode;
  /** Pass false if a child scrolls by itself. The content then has no padding; see `useBottomInset`. */
  isScrollable?: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  backdrop,
  isScrollable = true,
  refreshControl,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - CONTENT_BOTTOM_PADDING > viewportHeight;
  const safeAreaStyle = {
    paddingTop: insets.top + spacing.sm,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, safeAreaStyle, { backgroundColor: colors.background }]}>
      {backdrop}
      {header ? <View style={[styles.column, styles.header]}>{header}</View> : null}
      {isScrollable ? (
        <ScrollView
          style={styles.fill}
          contentContainerStyle={[
            styles.column,
            styles.content,
            { paddingBottom: CONTENT_BOTTOM_PADDING + (footer ? 0 : bottomInset) },
            contentStyle,
          ]}
          refreshControl={refreshControl}
          onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, styles.column, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <View
          style={[
            styles.column,
            styles.footer,
            {
              paddingBottom: Math.max(bottomInset + spacing.xs, spacing.lg),
              borderColor: isOverflowing ? colors.border : "transparent",
            },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  fill: { flex: 1 },
  column: { width: "100%", maxWidth: sizes.maxContentWidth, alignSelf: "center" },
  header: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: sizes.gutter },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
  },
});
