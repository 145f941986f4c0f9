import type { ReactElement } from "react";

import { JobRow } from "@/components/JobRow";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { SectionLabel } from "@/components/SectionLabel";
import { SkeletonList } from "@/components/Skeleton";
import type { PeriodTotals } from "@/hooks/usePeriodTotals";

const MAX_ROW_COUNT = 3;

export function LatestJobs({ jobs, totals, error }: PeriodTotals): ReactElement | null {
  const isUnknown = totals === undefined && jobs.length === 0;
  if (isUnknown && error) return null;

  return (
    <>
      <SectionLabel title="Latest jobs" />
      {isUnknown ? (
        <SkeletonList rowCount={2} label="Loading latest jobs" />
      ) : (
        <ListCard>
          {jobs.slice(0, MAX_ROW_COUNT).map((job) => (
            <JobRow key={job.id} job={job} />
          ))}
          {jobs.length === 0 && (
            <ListRow
              icon="sunrise"
              tone="neutral"
              title="No jobs today"
              subtitle="Jobs you finish today show up here."
            />
          )}
        </ListCard>
      )}
    </>
  );
}
