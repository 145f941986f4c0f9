import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { radii, spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Scrim } from "./Scrim";
import { SheetSurface } from "./SheetSurface";

const CLOSING_DRAG_DISTANCE = 80;

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Fixed below the scrolling `children`. */
  footer?: ReactNode;
  children: ReactNode;
}

export function BottomSheet({ isVisible, ...contentProps }: BottomSheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;
  return (
    <Overlay
      label={contentProps.title}
      onDismiss={contentProps.onClose}
      style={[styles.overlay, { paddingTop: insets.top + spacing.lg }]}
    >
      <Scrim onPress={contentProps.onClose} />
      <Animated.View entering={SlideInDown.duration(240)} style={styles.shrink}>
        <DraggableSheet {...contentProps} />
      </Animated.View>
    </Overlay>
  );
}

function DraggableSheet({
  title,
  onClose,
  footer,
  children,
}: Omit<BottomSheetProps, "isVisible">): ReactElement {
  const { colors } = useTheme();
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => dragDistance.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > CLOSING_DRAG_DISTANCE) scheduleOnRN(onClose);
      dragDistance.set(withTiming(0));
    });

  return (
    <Animated.View style={[styles.shrink, dragStyle]}>
      <SheetSurface style={styles.surface}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
            <View style={styles.header}>
              <AppText variant="heading" role="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton
                icon="x"
                label="Close"
                variant="plain"
                color="textMuted"
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer}
      </SheetSurface>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: "flex-end", overflow: "hidden" },
  shrink: { flexShrink: 1 },
  surface: { paddingTop: spacing.sm },
  handle: { alignSelf: "center", width: 40, height: 4, borderRadius: radii.pill },
  header: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: spacing.xs,
    marginRight: -spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md },
});
