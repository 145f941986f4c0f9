import { type ReactElement, useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, Line, LinearGradient, Path, Stop } from "react-native-svg";

import { spacing } from "@/constants/layout";
import { useFormatter } from "@/hooks/useFormatter";
import { useTheme } from "@/hooks/useTheme";

import { Card } from "./Card";
import { SectionLabel } from "./SectionLabel";

const VIEW_BOX_WIDTH = 320;
const HEADROOM_FACTOR = 1.1;

interface PowerPoint {
  elapsedMs: number;
  powerW: number;
}

interface PowerChartProps {
  /** In ascending order of `elapsedMs`. The curve starts at zero power. */
  points: readonly PowerPoint[];
  peakW: number;
  height?: number;
}

function createCurvePath(points: readonly PowerPoint[], height: number): string {
  const durationMs = Math.max(1, points.at(-1)?.elapsedMs ?? 0);
  const maxPowerW = Math.max(1, ...points.map((point) => point.powerW)) * HEADROOM_FACTOR;
  const segments = points.map(({ elapsedMs, powerW }) => {
    const x = (elapsedMs / durationMs) * VIEW_BOX_WIDTH;
    const y = height * (1 - powerW / maxPowerW);
    return `L${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M0 ${height}${segments.join("")}`;
}

export function PowerChart({ points, peakW, height = 64 }: PowerChartProps): ReactElement {
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const gradientId = useId();
  const peak = `Peak ${formatNumber(peakW / 1000, 1, 1)} kW`;
  const curvePath = createCurvePath(points, height);

  return (
    <Card accessible role="img" aria-label={`Power over time. ${peak}`} style={styles.card}>
      <SectionLabel title="Power" detail={peak} style={styles.label} />
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${height}`}
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.info} stopOpacity={0.26} />
            <Stop offset={1} stopColor={colors.info} stopOpacity={0.04} />
          </LinearGradient>
        </Defs>
        <Line
          x1={0}
          x2={VIEW_BOX_WIDTH}
          y1={height}
          y2={height}
          stroke={colors.border}
          strokeWidth={2}
        />
        <Path d={`${curvePath}V${height}Z`} fill={`url(#${gradientId})`} />
        <Path
          d={curvePath}
          fill="none"
          stroke={colors.info}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  label: { marginTop: 0 },
});
