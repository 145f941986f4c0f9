import type { ReactElement } from "react";
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { radii, spacing } from "@/constants/layout";
import type { ColorName } from "@/constants/theme";
import { usePulse } from "@/hooks/usePulse";
import { useTheme } from "@/hooks/useTheme";

import { ListCard } from "./ListCard";

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  height,
  width = "100%",
  radius = 8,
  color = "textMuted",
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const pulse = usePulse();
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 0.2 - 0.1 * pulse.get() }));
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors[color] },
        style,
        pulseStyle,
      ]}
    />
  );
}

interface SkeletonListProps {
  rowCount: number;
  /** The accessible name, such as "Loading jobs". */
  label: string;
}

/** The loading state of a `ListCard` of rows with subtitles. */
export function SkeletonList({ rowCount, label }: SkeletonListProps): ReactElement {
  return (
    <ListCard accessible aria-busy aria-label={label}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={40} height={40} radius={radii.tile} />
          <View style={styles.lines}>
            <Skeleton width="70%" height={14} />
            <Skeleton width="45%" height={10} />
          </View>
          <Skeleton width={48} height={14} />
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
