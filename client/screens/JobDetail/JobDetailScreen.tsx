import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { CallDispatchButton } from "@/components/CallDispatchButton";
import { DetailRows } from "@/components/DetailRows";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SectionLabel } from "@/components/SectionLabel";
import { VehicleCard } from "@/components/VehicleCard";
import { useAppStore } from "@/hooks/useAppStore";
import { useFormatter } from "@/hooks/useFormatter";
import { useServices } from "@/hooks/useServices";
import type { RootScreenProps } from "@/navigation/types";

import { ChargeSection } from "./ChargeSection";
import { JobNotices } from "./JobNotices";
import { OutcomeCard } from "./OutcomeCard";
import { PaySection } from "./PaySection";
import { Timeline } from "./Timeline";
import { useJobActivity } from "./useJobActivity";

const REFERENCE_LENGTH = 8;

export function JobDetailScreen({ navigation, route }: RootScreenProps<"JobDetail">): ReactElement {
  const { jobId } = route.params;
  const { history } = useServices();
  const { formatDate, formatTime } = useFormatter();
  const job = useAppStore("history", (state) => state.jobs.find(({ id }) => id === jobId));
  const activity = useJobActivity(jobId);
  const { isError, isFetching } = useQuery(history.getJobQuery(jobId));

  const header = (
    <ScreenHeader
      title="Job details"
      overline={job && `${formatDate(job.endedAt, "full")} · ${formatTime(job.endedAt)}`}
      onBack={navigation.goBack}
      trailing={<CallDispatchButton isIconOnly />}
    />
  );
  if (!job) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="file-minus"
          title="This job isn't in your history"
          message="It was reopened or moved. Dispatch can tell you more."
          action={{ label: "Go back", onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <OutcomeCard job={job} />
      <JobNotices job={job} isIncomplete={isError && !isFetching && !activity.isLoaded} />
      <VehicleCard vehicle={job} />
      <PaySection job={job} adjustments={activity.adjustments} />
      {job.session && (
        <ChargeSection
          session={job.session}
          telemetry={activity.telemetry}
          isLoading={isFetching && !activity.isLoaded}
        />
      )}
      <SectionLabel title="Timeline" />
      <Timeline job={job} events={activity.events} />
      {job.parkingNote !== "" && (
        <Notice tone="neutral" icon="map-pin" title="Parking note" message={job.parkingNote} />
      )}
      <DetailRows
        rows={[
          { label: "Job reference", value: job.id.slice(0, REFERENCE_LENGTH) },
          ...(job.session ? [{ label: "Charging unit", value: job.session.unitId }] : []),
        ]}
      />
    </Screen>
  );
}
