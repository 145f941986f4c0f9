import type { FaultCode } from "@/unit/messages";

export const faultLabels: Record<FaultCode, { cause: string; advice: string }> = {
  reserve_reached: {
    cause: "Your unit reached its 10% reserve",
    advice: "Recharge it before your next job.",
  },
  cable_removed: {
    cause: "The cable was unplugged",
    advice: "Check the cable and the car's charge port.",
  },
  overheated: {
    cause: "Your unit overheated",
    advice: "Let it cool down before you charge again.",
  },
  isolation: {
    cause: "Your unit found an insulation fault",
    advice: "Don't touch the cable. Call dispatch.",
  },
  vehicle: {
    cause: "The car reported a problem",
    advice: "Unplug the cable and check the car's charge port.",
  },
  internal: {
    cause: "Your unit reported a fault",
    advice: "Call dispatch before you use it again.",
  },
};
