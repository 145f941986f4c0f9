import { memo, type ReactElement } from "react";
import Svg, { Circle, G, Path, Text } from "react-native-svg";

import type { ManeuverType } from "@/api/types";
import { fonts } from "@/constants/typography";
import { convertToRadians } from "@/lib/geo";
import { getExitAngle, type GuidedRoute, type RouteStep } from "@/lib/route";

// Glyphs are drawn on a 48 by 48 grid, with the driver entering from the bottom.
const CENTER = 24;
const ROUNDABOUT_RADIUS = 10;

/** Returns the point `radius` from (`x`, `y`) at `angle` degrees clockwise from up, as path data. */
function formatPolarPoint(x: number, y: number, radius: number, angle: number): string {
  const radians = convertToRadians(angle);
  return `${(x + radius * Math.sin(radians)).toFixed(2)} ${(y - radius * Math.cos(radians)).toFixed(2)}`;
}

/** Returns path data that continues to the tip (`x`, `y`) and adds an arrowhead pointing at `angle`. */
function buildArrow(x: number, y: number, angle: number, size = 13): string {
  return `L${x} ${y}M${formatPolarPoint(x, y, size, angle - 135)}L${x} ${y}L${formatPolarPoint(x, y, size, angle + 135)}`;
}

interface Glyph {
  path: string;
  /** The road that is not taken. */
  mutedPath?: string;
  isMirrored?: boolean;
}

const STRAIGHT: Glyph = { path: `M24 43${buildArrow(24, 6, 0)}` };
const SLIGHT_LEFT: Glyph = { path: `M32 43V31Q32 26 28.5 22.5${buildArrow(14, 8, -45)}` };
const LEFT: Glyph = { path: `M39 42V26Q39 17 30 17${buildArrow(8, 17, -90)}` };
const SHARP_LEFT: Glyph = { path: `M38 43V14C38 7 33 6 29 10${buildArrow(9, 30, -135)}` };
const U_TURN_LEFT: Glyph = { path: `M38 43V17A11 11 0 0 0 16 17${buildArrow(16, 36, 180)}` };
const KEEP_LEFT: Glyph = {
  path: `M26 43V32Q26 26 22 22${buildArrow(9, 9, -45)}`,
  mutedPath: "M26 32Q26 26 30 22L41 11",
};

const GLYPHS: Record<Exclude<ManeuverType, "roundabout">, Glyph> = {
  depart: STRAIGHT,
  straight: STRAIGHT,
  slight_left: SLIGHT_LEFT,
  slight_right: { ...SLIGHT_LEFT, isMirrored: true },
  left: LEFT,
  right: { ...LEFT, isMirrored: true },
  sharp_left: SHARP_LEFT,
  sharp_right: { ...SHARP_LEFT, isMirrored: true },
  u_turn_left: U_TURN_LEFT,
  u_turn_right: { ...U_TURN_LEFT, isMirrored: true },
  keep_left: KEEP_LEFT,
  keep_right: { ...KEEP_LEFT, isMirrored: true },
  roundabout_exit: {
    path: `M36 43C26 43 22 37 22 30Q22 24 18 20${buildArrow(6, 8, -45)}`,
    mutedPath: "M22 30C22 18 36 13 44 20",
  },
  merge: { path: `M11 43Q24 34 24 22${buildArrow(24, 6, 0)}`, mutedPath: "M37 43Q24 34 24 22" },
  ferry: {
    path: "M7 23H41L35 33H13ZM15 23V13H33V23M24 13V6",
    mutedPath: "M6 42Q12 38 18 42T30 42T42 42",
  },
  arrive: {
    path: "M24 44C14 34 10 27 10 19A14 14 0 0 1 38 19C38 27 34 34 24 44ZM24 16.5A2.5 2.5 0 1 0 24 21.5A2.5 2.5 0 1 0 24 16.5",
  },
};

interface ManeuverIconProps {
  route: GuidedRoute;
  step: RouteStep;
  size: number;
  color: string;
}

/** Circulates on the route's driving side and leaves in the direction of the real exit. */
function RoundaboutGlyph({ route, step, color }: Omit<ManeuverIconProps, "size">): ReactElement {
  const direction = route.source.drivingSide === "left" ? 1 : -1;
  const exitAngle = Math.round(getExitAngle(route, step) / 45) * 45;
  // A full turn would put the exit on top of the entry.
  const angle = Math.abs(exitAngle) === 180 ? 135 * direction : exitAngle;
  const arcFlags = `${Number(angle * direction > 0)} ${Number(direction > 0)}`;
  const arc = `A${ROUNDABOUT_RADIUS} ${ROUNDABOUT_RADIUS} 0 ${arcFlags} ${formatPolarPoint(CENTER, CENTER, ROUNDABOUT_RADIUS, angle)}`;
  return (
    <G strokeWidth={4}>
      <Circle cx={CENTER} cy={CENTER} r={ROUNDABOUT_RADIUS} strokeOpacity={0.35} />
      <Path testID="roundabout-arc" d={`M${CENTER} 45V${CENTER + ROUNDABOUT_RADIUS}${arc}`} />
      <Path
        d={`M${CENTER} ${CENTER - ROUNDABOUT_RADIUS}${buildArrow(CENTER, 2.5, 0, 8)}`}
        transform={`rotate(${angle} ${CENTER} ${CENTER})`}
      />
      <Text
        x={CENTER}
        y={CENTER + 4.3}
        fill={color}
        stroke="none"
        fontFamily={fonts.bold}
        fontSize={12}
        textAnchor="middle"
      >
        {step.maneuver.roundaboutExit}
      </Text>
    </G>
  );
}

function ArrowGlyph({ path, mutedPath, isMirrored }: Glyph): ReactElement {
  return (
    <G strokeWidth={5} transform={isMirrored ? "translate(48 0) scale(-1 1)" : "scale(1)"}>
      {mutedPath && <Path d={mutedPath} strokeOpacity={0.35} />}
      <Path d={path} />
    </G>
  );
}

export const ManeuverIcon = memo(function ManeuverIcon({
  route,
  step,
  size,
  color,
}: ManeuverIconProps): ReactElement {
  const { type } = step.maneuver;
  return (
    <Svg testID={`maneuver-icon-${type}`} width={size} height={size} viewBox="0 0 48 48">
      <G fill="none" stroke={color} strokeLinecap="round" strokeLinejoin="round">
        {type === "roundabout" ? (
          <RoundaboutGlyph route={route} step={step} color={color} />
        ) : (
          <ArrowGlyph
            isMirrored={type === "roundabout_exit" && route.source.drivingSide === "right"}
            {...GLYPHS[type]}
          />
        )}
      </G>
    </Svg>
  );
});
