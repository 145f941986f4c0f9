import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { SectionList } from "react-native";

import { JobRow } from "@/components/JobRow";

import { createTestApp } from "../../../dev/testing/createTestApp";
import { addFinishedJobs, correctJob, finishJob } from "../../../dev/testing/finishedJobs";
import { openTab } from "../../../dev/testing/historySteps";
import { pressButton, pressControl, renderApp, runStep } from "../../../dev/testing/renderApp";

let app;

beforeEach(async () => {
  app = await createTestApp();
});

async function openHistory() {
  if (!app.getState("auth").driver) await app.signIn();
  await renderApp(app);
  await openTab("History");
}

function fireListEvent(eventName, ...eventArguments) {
  return runStep(() =>
    fireEvent(screen.getByLabelText("Job history"), eventName, ...eventArguments),
  );
}

function queryJobRows() {
  return screen.queryAllByRole("button", { name: /kWh$|no earnings$/ });
}

test('acceptance check 11: a new driver sees "No jobs yet"', async () => {
  await openHistory();
  expect(screen.getByText("No jobs yet")).toBeVisible();
});

test("acceptance check 10: a job completed in airplane mode is pending until it syncs", async () => {
  const { id } = await app.recordCharge(18_370);
  await app.setAirplaneMode(true);
  await renderApp(app);
  await pressButton("Complete");
  await openTab("History");
  expect(screen.getByRole("button", { name: /Pending sync, \$8\.27/ })).toBeVisible();
  expect(screen.getByText("You're offline. 1 job will sync later.")).toBeVisible();

  await runStep(() => app.setAirplaneMode(false));
  expect(app.server.getJob(id).status).toBe("completed");
  expect(screen.queryByText("Pending sync")).toBeNull();
  expect(queryJobRows()).toHaveLength(1);
});

test("a row opens the job's details", async () => {
  await finishJob(app, 18_370);
  await openHistory();
  await pressButton(/\$8\.27/);
  expect(screen.getByText("Job details")).toBeVisible();
});

test("a job with a rejected write says so", async () => {
  await finishJob(app, 18_370, { isOffline: true });
  app.faults.rejectRequests("POST /sessions/:id/end", 400, "invalid_request");
  await app.setAirplaneMode(false);
  await openHistory();
  expect(screen.getByRole("button", { name: /Sync rejected/ })).toBeVisible();
  expect(screen.getByRole("button", { name: "Review sync" })).toBeVisible();
});

test("completed, cancelled and failed jobs are listed newest first", async () => {
  app.server.addFinishedJob({ status: "failed", endedAt: "2027-01-07T13:00:00Z" });
  app.server.addFinishedJob({ endedAt: "2027-01-06T13:00:00Z" });
  app.server.addFinishedJob({
    status: "cancelled",
    cancelReason: "vehicle_not_found",
    energyKwh: "0",
  });
  await openHistory();
  const [firstRow, secondRow, thirdRow] = queryJobRows();
  expect(firstRow).toHaveAccessibleName(/Cancelled · Car not found, no earnings/);
  expect(secondRow).toHaveAccessibleName(/Charge failed, \$4\.50/);
  expect(thirdRow).toHaveAccessibleName(/8:00\sAM, \$4\.50/);
});

test("a day total includes the jobs beyond the server's page", async () => {
  addFinishedJobs(app, 120, 0.05);
  await openHistory();
  expect(screen.getByText("1,200 kWh · $540.00")).toBeVisible();
});

test("the end of the list loads the next page", async () => {
  addFinishedJobs(app, 90, 24);
  await openHistory();
  expect(screen.getByLabelText("Loading older jobs")).toBeVisible();
  await fireListEvent("endReached");
  expect(app.getState("history").jobs).toHaveLength(90);
  expect(screen.queryByLabelText("Loading older jobs")).toBeNull();
});

test("a next page that failed can be retried", async () => {
  addFinishedJobs(app, 90, 24);
  await openHistory();
  const restore = app.faults.rejectRequests("GET /jobs", 500, "server_error");
  await fireListEvent("endReached");
  restore();
  await pressButton("Try again");
  expect(app.getState("history").jobs).toHaveLength(90);
});

test("a cached day beyond the first page is refetched when it comes into view", async () => {
  const oldestJob = addFinishedJobs(app, 90, 24).at(-1);
  await openHistory();
  await fireListEvent("endReached");
  await runStep(() => app.setAirplaneMode(true));
  await correctJob(app, oldestJob.id, { earnings: "1.00" });
  await runStep(() => app.setAirplaneMode(false));
  const { onViewableItemsChanged } = screen.UNSAFE_getByType(SectionList).props;
  await runStep(() =>
    onViewableItemsChanged({ viewableItems: [{ section: { date: "2026-10-10" } }] }),
  );
  expect(app.getState("history").jobs.at(-1).earnings).toBe("1.00");
});

test("5,000 jobs mount a bounded number of rows, also after scrolling", async () => {
  const rowHeight = 64;
  const viewport = { width: 390, height: 700 };
  const contentSize = { width: 390, height: 5000 * rowHeight };
  addFinishedJobs(app, 5000, 0.5);
  await openHistory();
  while (screen.queryByLabelText("Loading older jobs")) await fireListEvent("endReached");
  expect(app.getState("history").jobs).toHaveLength(5000);

  await fireListEvent("layout", { nativeEvent: { layout: viewport } });
  await fireListEvent("contentSizeChange", contentSize.width, contentSize.height);
  const list = screen.getByLabelText("Job history");
  const { jobs } = app.getState("history");
  const getMountedJobs = () => list.findAllByType(JobRow.type).map((row) => row.props.job);
  for (let rowIndex = 0; rowIndex <= 150; rowIndex += 10) {
    await runStep(() => {
      for (const { props } of list.findAll((node) => "onCellLayout" in node.props)) {
        const layout = {
          x: 0,
          y: props.index * rowHeight,
          width: viewport.width,
          height: rowHeight,
        };
        props.onCellLayout({ nativeEvent: { layout } }, props.cellKey, props.index);
      }
    });
    await fireListEvent("scroll", {
      nativeEvent: {
        contentOffset: { x: 0, y: rowIndex * rowHeight },
        contentSize,
        layoutMeasurement: viewport,
      },
    });
    await waitFor(() => expect(getMountedJobs().includes(jobs[rowIndex + 10])).toBe(true));
  }
  expect(getMountedJobs().length).toBeLessThan(100);
}, 180_000);

test("pull to refresh shows a job that is new on the server", async () => {
  await openHistory();
  app.server.addFinishedJob();
  await runStep(screen.getByLabelText("Job history").props.refreshControl.props.onRefresh);
  expect(queryJobRows()).toHaveLength(1);
});

test("a skeleton shows while the first page loads", async () => {
  app.faults.delayResponses("GET /jobs");
  await openHistory();
  expect(screen.getByLabelText("Loading jobs")).toBeBusy();
});

test("a first page that failed can be retried", async () => {
  const restore = app.faults.rejectRequests("GET /jobs", 500, "server_error");
  await openHistory();
  expect(screen.getByText("History didn't load")).toBeVisible();
  restore();
  await pressButton("Try again");
  expect(screen.getByText("No jobs yet")).toBeVisible();
});

describe("the date range", () => {
  beforeEach(async () => {
    addFinishedJobs(app, 6, 24);
    await openHistory();
    await pressButton("Date range: All dates");
  });

  test("has presets", async () => {
    await pressControl("radio", "This week");
    expect(queryJobRows()).toHaveLength(4);
  });

  test("includes both selected days, in either order", async () => {
    await pressButton("Jan 5, 2027");
    await pressButton("Jan 3, 2027");
    await pressButton("Show Jan 3 – Jan 5");
    expect(queryJobRows()).toHaveLength(3);
  });

  test("cannot reach into the future", () => {
    expect(screen.getByRole("button", { name: "Jan 8, 2027" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Next month" })).toBeDisabled();
  });

  test("can be cleared when it has no jobs", async () => {
    await pressControl("radio", "Last month");
    expect(screen.getByText("No jobs on these dates")).toBeVisible();
    await pressButton("Show all jobs");
    expect(screen.getByRole("heading", { name: "Today" })).toBeVisible();
  });
});
