import { memo, type ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import type { Maneuver } from "@/api/types";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { useAppStore } from "@/hooks/useAppStore";
import { useFormatter } from "@/hooks/useFormatter";
import { useTheme } from "@/hooks/useTheme";
import { type GuidedRoute, isImpliedStep } from "@/lib/route";
import { abbreviateQuadrants } from "@/lib/streetNames";
import type { GuidanceState } from "@/stores/guidanceStore";

import { BANNER_FONT_SCALE, BANNER_ICON_SIZE, BannerCard } from "./BannerCard";
import { ManeuverIcon } from "./ManeuverIcon";

/** On the last step the distance counts down to the vehicle, which may be parked beyond the end of the route. */
function selectDistanceM({ route, progress, estimate }: GuidanceState): number {
  const isTurnNext =
    route !== null && progress !== null && progress.nextStepIndex < route.steps.length - 1;
  return isTurnNext ? progress.distanceToManeuverM : (estimate?.remainingM ?? 0);
}

/** Selects the rounded text, so that a fix that leaves it unchanged renders nothing. */
function useDistanceText(): string {
  const { formatDistance } = useFormatter();
  return useAppStore("guidance", (state) => formatDistance(selectDistanceM(state)));
}

function getInstructionText({ type, instruction, spokenInstruction }: Maneuver): string {
  // The written instruction of an arrival is in the past tense.
  const sentence = type === "arrive" ? spokenInstruction : instruction;
  return abbreviateQuadrants(sentence.replace(/\.$/, ""));
}

function FooterText({
  children,
  isShrinkable = true,
}: {
  children: string;
  isShrinkable?: boolean;
}): ReactElement {
  return (
    <AppText
      variant="calloutStrong"
      color="onHeroMuted"
      numberOfLines={1}
      maxFontSizeMultiplier={BANNER_FONT_SCALE}
      style={isShrinkable ? styles.shrinkable : styles.fixed}
    >
      {children}
    </AppText>
  );
}

function InstructionBanner({ route }: { route: GuidedRoute }): ReactElement {
  const { colors } = useTheme();
  const distanceText = useDistanceText();
  const stepIndex = useAppStore("guidance", (state) => state.progress?.nextStepIndex ?? 1);
  const step = route.steps[stepIndex];
  const followingStep = route.steps.at(stepIndex + (isImpliedStep(route, stepIndex + 1) ? 2 : 1));

  return (
    <BannerCard
      palette="green"
      icon={
        <ManeuverIcon route={route} step={step} size={BANNER_ICON_SIZE} color={colors.onHero} />
      }
      title={distanceText}
      isFigure
      message={getInstructionText(step.maneuver)}
      footer={
        followingStep && (
          <>
            <FooterText isShrinkable={false}>Then</FooterText>
            <ManeuverIcon route={route} step={followingStep} size={20} color={colors.onHero} />
            <FooterText>
              {followingStep.maneuver.type === "arrive"
                ? "Arrive at the car"
                : abbreviateQuadrants(followingStep.maneuver.streetName) ||
                  getInstructionText(followingStep.maneuver)}
            </FooterText>
          </>
        )
      }
    />
  );
}

function StraightLineBanner(): ReactElement {
  return (
    <BannerCard
      palette="navy"
      icon={<Icon name="compass" size={40} color="onHero" />}
      title={useDistanceText()}
      isFigure
      message="Straight line to the car"
      footer={<FooterText>No route yet. We&apos;ll keep trying.</FooterText>}
    />
  );
}

export const ManeuverBanner = memo(function ManeuverBanner(): ReactElement | null {
  const { colors } = useTheme();
  const status = useAppStore("guidance", (state) => state.status);
  const route = useAppStore("guidance", (state) => state.route);
  const hasPosition = useAppStore("guidance", (state) => state.position !== null);
  const spinner = <ActivityIndicator size="large" color={colors.onHero} />;

  switch (status) {
    case "idle":
      return null;
    case "loading":
      return (
        <BannerCard
          palette="navy"
          icon={spinner}
          title="Finding your route"
          message={hasPosition ? "Looking for the fastest way" : "Waiting for your location"}
        />
      );
    case "rerouting":
      return (
        <BannerCard
          palette="navy"
          icon={spinner}
          title="Rerouting"
          message="Finding a new way from here"
        />
      );
    case "offRoute":
      return (
        <BannerCard
          palette="navy"
          icon={<Icon name="navigation" size={36} color="onHero" />}
          title="Head to the route"
          message="Directions resume on the blue line"
        />
      );
    case "straightLine":
      return <StraightLineBanner />;
    case "guiding":
      return route && <InstructionBanner route={route} />;
  }
});

const styles = StyleSheet.create({
  shrinkable: { flex: 1 },
  fixed: { flexShrink: 0 },
});
