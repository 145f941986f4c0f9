import type { LocationFix } from "@/device/location";
import type { Locale } from "@/device/system";

import { createFormatter } from "./format";
import { type GuidedRoute, isImpliedStep } from "./route";
import type { RouteProgress } from "./routeProgress";

const EARLY_LEAD_S = 35;
const FINAL_LEAD_S = 10;
/** About the length of one utterance. A new utterance would interrupt the previous one. */
const UTTERANCE_S = 5;
/** In slow traffic the final announcement still comes 40 m before the manoeuvre. */
const MIN_SPEED_MPS = 4;

const SPOKEN_UNITS: Record<string, [singular: string, plural: string]> = {
  ft: ["foot", "feet"],
  mi: ["mile", "miles"],
  m: ["meter", "meters"],
  km: ["kilometer", "kilometers"],
};

export interface Announcement {
  stage: "early" | "final";
  /** The announced step, then those that follow too closely for an announcement of their own. */
  stepIndexes: number[];
  distanceM: number;
  /** Timestamp of the fix that triggered it. */
  timestamp: number;
}

function listChainedSteps(route: GuidedRoute, firstIndex: number, speedMps: number): number[] {
  const maxGapM = Math.max(MIN_SPEED_MPS * FINAL_LEAD_S, speedMps * UTTERANCE_S);
  const stepIndexes = [firstIndex];
  for (let index = firstIndex; index < route.steps.length - 1; index += 1) {
    if (route.steps[index].endM - route.steps[index].startM > maxGapM) break;
    stepIndexes.push(index + 1);
  }
  return stepIndexes;
}

/**
 * Returns the announcement that is due at `fix`, or null. `history` holds the earlier ones for
 * `route`. Each step is in one final announcement and, if there is time for it, in one early one.
 */
export function findDueAnnouncement(
  route: GuidedRoute,
  progress: RouteProgress,
  fix: LocationFix,
  history: readonly Announcement[],
): Announcement | null {
  const { nextStepIndex, distanceToManeuverM: distanceM } = progress;
  const { timestamp } = fix;
  const currentStep = route.steps[nextStepIndex - 1].maneuver;
  const roadSpeedMps = currentStep.distanceM / Math.max(1, currentStep.durationS);
  const speedMps = Math.max(MIN_SPEED_MPS, fix.speedMps ?? roadSpeedMps);
  const leadS = distanceM / speedMps;
  const silenceS = (timestamp - (history.at(-1)?.timestamp ?? -Infinity)) / 1000;

  if (history.length === 0 && nextStepIndex === 1) {
    const chainedSteps =
      leadS <= FINAL_LEAD_S + UTTERANCE_S ? listChainedSteps(route, 1, speedMps) : [];
    return { stage: "final", stepIndexes: [0, ...chainedSteps], distanceM: 0, timestamp };
  }

  const stages = history
    .filter(({ stepIndexes }) => stepIndexes.includes(nextStepIndex))
    .map(({ stage }) => stage);
  if (stages.includes("final")) return null;
  // It waits for the previous utterance to end, as long as there is still time to say it.
  if (leadS <= (silenceS >= UTTERANCE_S ? FINAL_LEAD_S : UTTERANCE_S)) {
    return {
      stage: "final",
      stepIndexes: listChainedSteps(route, nextStepIndex, speedMps),
      distanceM,
      timestamp,
    };
  }

  // A driver who pulls away from a turn or a stop soon reaches the road's speed.
  const isNearFinalStage =
    distanceM / Math.max(speedMps, roadSpeedMps) <= FINAL_LEAD_S + UTTERANCE_S;
  const isEarlyStageDue =
    leadS <= EARLY_LEAD_S &&
    !isNearFinalStage &&
    stages.length === 0 &&
    silenceS >= UTTERANCE_S &&
    route.steps[nextStepIndex].maneuver.type !== "roundabout_exit";
  return isEarlyStageDue
    ? { stage: "early", stepIndexes: [nextStepIndex], distanceM, timestamp }
    : null;
}

/** Rounds as the banner does. Instructions are in English, so the number is too. */
function formatSpokenDistance(distanceM: number, distanceUnit: Locale["distanceUnit"]): string {
  const formatter = createFormatter({ languageTag: "en-US", timeZone: "UTC", distanceUnit });
  const { value, unit } = formatter.getDistanceQuantity(distanceM);
  const [singular, plural] = SPOKEN_UNITS[unit];
  return `${value} ${value === "1" ? singular : plural}`;
}

function lowerFirstLetter(sentence: string): string {
  return sentence.charAt(0).toLowerCase() + sentence.slice(1);
}

export function formatAnnouncement(
  route: GuidedRoute,
  { stepIndexes, distanceM }: Announcement,
  distanceUnit: Locale["distanceUnit"],
): string {
  const [firstIndex, ...chainedIndexes] = stepIndexes;
  const getInstruction = (index: number) => route.steps[index].maneuver.spokenInstruction;
  const opening =
    distanceM > MIN_SPEED_MPS * FINAL_LEAD_S
      ? `In ${formatSpokenDistance(distanceM, distanceUnit)}, ${lowerFirstLetter(getInstruction(firstIndex))}`
      : getInstruction(firstIndex);
  const continuations = chainedIndexes
    .filter((index) => !isImpliedStep(route, index))
    .map((index) => `Then ${lowerFirstLetter(getInstruction(index))}`);
  return [opening, ...continuations].join(" ");
}
