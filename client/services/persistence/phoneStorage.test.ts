import { FakeClock } from "../../../dev/standIns/FakeClock";
import { TestApp } from "../../../dev/testing/createTestApp";
import * as documentFormat from "./documentFormat";
import snapshots from "./phoneStorage.v1.json";

const SNAPSHOT_TIME = Date.parse("2027-01-07T15:00:55Z");
const ROUTE_TILE = { level: 15, column: 9372, row: 12534 };

let app;

async function startOffline({ storage, keychain }) {
  app = new TestApp({ clock: new FakeClock(SNAPSHOT_TIME) });
  for (const [key, text] of Object.entries(storage)) app.device.storage.values.set(key, text);
  for (const [key, text] of Object.entries(keychain))
    app.device.secureStorage.values.set(key, text);
  app.device.network.setAirplaneMode(true);
  app.device.bluetooth.setInRange(false);
  await app.startApp();
}

/** Returns the `data` of each document. The installation id is no document, and prefixes each secret. */
function listDocuments({ storage, keychain }) {
  const { "kilovan/installation": installationId, ...documents } = storage;
  const secrets = Object.values(keychain).map((text) => text.replace(`${installationId}:`, ""));
  return [...Object.values(documents), ...secrets].map((text) => JSON.parse(text).data);
}

/** Returns an array that receives a copy of each document that the app reads. */
function recordDecodedDocuments() {
  const { decodeDocument } = documentFormat;
  const documents = [];
  jest.spyOn(documentFormat, "decodeDocument").mockImplementation((format, text) => {
    documents.push(decodeDocument(format, text));
    return decodeDocument(format, text);
  });
  return documents;
}

afterEach(() => {
  app.services.stop();
  jest.restoreAllMocks();
});

test.each([
  ["driving", () => app.services.mapTiles.getFeatures(ROUTE_TILE)],
  ["charging", () => {}],
  ["signedOut", () => {}],
])(
  "every version 1 document of the %s snapshot opens with all its fields",
  async (name, readLazyDocuments) => {
    const decodedDocuments = recordDecodedDocuments();

    await startOffline(snapshots[name]);
    await readLazyDocuments();

    for (const document of listDocuments(snapshots[name]))
      expect(decodedDocuments).toContainEqual(document);
  },
);

test("a charge that version 1 stored resumes at its last sample", async () => {
  await startOffline(snapshots.charging);

  expect(app.getActiveJob().status).toBe("charging");
  expect(app.getState("charge")).toMatchObject({ phase: "charging", sample: { energyWh: 48 } });
});
