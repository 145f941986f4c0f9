import { startTrip } from "../../dev/testing/startTrip";

let app;

beforeEach(async () => {
  app = await startTrip();
});
afterEach(() => app.services.stop());

function readStoredTiles() {
  return app.device.storage.getItem("kilovan/cache/routeTiles");
}

test("a trip requests no tiles unless a map draws them", () => {
  expect(app.faults.getRequests("GET /map/features")).toHaveLength(0);
});

test("a failed download is retried", async () => {
  const restoreRequests = app.faults.loseRequests("GET /map/features");
  await app.services.mapTiles.storeRouteTiles();
  expect(await readStoredTiles()).toBeNull();

  restoreRequests();
  await app.clock.advanceTime(5_000);

  expect(await readStoredTiles()).not.toBeNull();
});

test("the stored tiles stay under 1 MB in a dense city", async () => {
  const streets = [{ name: "Long Road", kind: "major", polyline: "?".repeat(300_000) }];
  app.faults.interceptRequests("GET /map/features", () => ({
    status: 200,
    data: { streets, water: [], parks: [] },
  }));

  await app.services.mapTiles.storeRouteTiles();

  expect((await readStoredTiles()).length).toBeLessThan(1_000_000);
});

test("the stored tiles are removed on arrival", async () => {
  await app.services.mapTiles.storeRouteTiles();
  expect(await readStoredTiles()).not.toBeNull();

  await app.arriveAtJob();

  expect(await readStoredTiles()).toBeNull();
});
