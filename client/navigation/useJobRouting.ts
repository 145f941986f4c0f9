import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useAppStore } from "@/hooks/useAppStore";
import { useServices } from "@/hooks/useServices";

import { selectJobScreenName } from "./jobScreenName";

/** Opens the job stack when a job appears, reaches its next screen or is cancelled, and routes notification taps. */
export function useJobRouting(): void {
  const navigation = useNavigation();
  const { device, stores } = useServices();
  const jobId = useAppStore("job", (state) => state.job?.id);
  const screenName = useAppStore("job", selectJobScreenName);
  const isCancelled = useAppStore("job", (state) => state.job?.status === "cancelled");

  // Shift Home goes under a new job's stack, so that it shows when the job ends.
  useEffect(() => {
    if (jobId) navigation.navigate("Tabs", { screen: "Home" }, { pop: true });
  }, [navigation, jobId]);

  useEffect(() => {
    if (screenName !== null) navigation.navigate("Job", undefined, { pop: true });
  }, [navigation, jobId, screenName, isCancelled]);

  useEffect(
    () =>
      device.notifier.onOpen((topic) => {
        if (stores.job.getState().job) {
          navigation.navigate("Job", undefined, { pop: true });
        } else {
          // A live offer shows itself above any screen, and a job that has ended is in History.
          navigation.navigate(
            "Tabs",
            { screen: topic === "offer" ? "Home" : "History" },
            { pop: true },
          );
        }
      }),
    [navigation, device, stores],
  );
}
