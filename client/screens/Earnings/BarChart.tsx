import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { Skeleton } from "@/components/Skeleton";
import { SpringPressable } from "@/components/SpringPressable";
import { spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

import type { LabelledBar } from "./period";

const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 6;
const LABEL_HEIGHT = 22;
const SKELETON_HEIGHT_SHARES = [0.6, 0.45, 0.75, 1, 0.8, 0.5, 0.3];

interface BarChartProps {
  bars: readonly LabelledBar[];
  field: "earnings" | "energyKwh";
  color: "primary" | "info";
  /** The height of the tallest bar. */
  height: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
  /** Formats a bar's text alternative. */
  formatValue: (value: string) => string;
  /** Formats the label above the selected bar. */
  formatShortValue: (value: string) => string;
  /** Shown over the bars, which are then inert. */
  emptyMessage?: string;
}

/** Each bar is its own control, so that a screen reader reads the chart as a list of values. */
export function BarChart({
  bars,
  field,
  color,
  height,
  selectedIndex,
  onSelect,
  formatValue,
  formatShortValue,
  emptyMessage,
}: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const isEmpty = emptyMessage !== undefined;
  const maxValue = Math.max(...bars.map((bar) => Number(bar.totals[field])));

  return (
    <View>
      <View role="radiogroup" aria-hidden={isEmpty} style={styles.chart}>
        {bars.map(({ name, axisLabel, totals }, index) => {
          const value = totals[field];
          const isSelected = index === selectedIndex && !isEmpty;
          const barHeight = Math.max(
            MIN_BAR_HEIGHT,
            maxValue > 0 ? (Number(value) / maxValue) * height : 0,
          );
          return (
            <SpringPressable
              key={index}
              role="radio"
              aria-label={`${name}: ${formatValue(value)}`}
              aria-checked={isSelected}
              disabled={isEmpty}
              onPress={() => onSelect(index)}
              style={styles.column}
            >
              <Svg width="100%" height={height}>
                <Rect
                  x="13%"
                  y={height - barHeight}
                  width="74%"
                  height={barHeight}
                  rx={Math.min(BAR_RADIUS, barHeight / 2)}
                  fill={colors[color]}
                  fillOpacity={isSelected ? 1 : 0.36}
                />
              </Svg>
              {isSelected && (
                <AppText
                  variant="captionStrong"
                  align="center"
                  maxFontSizeMultiplier={1.2}
                  style={[styles.valueLabel, { top: height - barHeight }]}
                >
                  {formatShortValue(value)}
                </AppText>
              )}
              <AppText
                variant={isSelected ? "captionStrong" : "caption"}
                color={isSelected ? "textPrimary" : "textMuted"}
                align="center"
                maxFontSizeMultiplier={1.2}
                style={styles.axisLabel}
              >
                {axisLabel}
              </AppText>
            </SpringPressable>
          );
        })}
      </View>
      {isEmpty && (
        <View style={[StyleSheet.absoluteFill, styles.emptyMessage]}>
          <AppText color="textMuted" align="center">
            {emptyMessage}
          </AppText>
        </View>
      )}
    </View>
  );
}

export function BarChartSkeleton({ height }: { height: number }): ReactElement {
  return (
    <View style={[styles.chart, styles.skeleton]}>
      {SKELETON_HEIGHT_SHARES.map((share) => (
        <Skeleton key={share} width="10.5%" height={share * height} radius={BAR_RADIUS} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The columns extend into the card's padding, which widens their touch targets.
  chart: { flexDirection: "row", marginHorizontal: -spacing.sm },
  column: { flex: 1, paddingTop: LABEL_HEIGHT },
  valueLabel: { position: "absolute", left: -spacing.lg, right: -spacing.lg },
  axisLabel: { marginTop: spacing.xs, marginHorizontal: -spacing.md },
  emptyMessage: { justifyContent: "center", paddingBottom: LABEL_HEIGHT },
  skeleton: {
    alignItems: "flex-end",
    justifyContent: "space-around",
    paddingVertical: LABEL_HEIGHT,
  },
});
