import { randomUUID } from "node:crypto";
import { z } from "zod";

import { MemoryStorage } from "../../../dev/standIns/MemoryStorage";
import { Persistence } from ".";

const FORMAT = { name: "reading", version: 1, schema: z.object({ kwh: z.number() }) };
const NEXT_FORMAT = {
  name: "reading",
  version: 2,
  schema: z.object({ wh: z.number() }),
  migrations: { 1: ({ kwh }) => ({ wh: kwh * 1000 }) },
};

let storage, secureStorage, persistence;

beforeEach(() => {
  jest.spyOn(console, "warn").mockImplementation();
  storage = new MemoryStorage();
  secureStorage = new MemoryStorage();
  persistence = new Persistence({ storage, secureStorage, createUuid: randomUUID });
});
afterEach(() => jest.restoreAllMocks());

test("a document of an older version is migrated on read", async () => {
  await persistence.openRecord(FORMAT, "driver").writeValue({ kwh: 7.5 });
  expect(await persistence.openRecord(NEXT_FORMAT, "driver").readValue()).toEqual({ wh: 7500 });
});

test.each([
  ["truncated", '{"version":1,"data":{"kw'],
  ["of the wrong shape", '{"version":1,"data":{"kwh":"7.5"}}'],
  ["of a newer version", '{"version":2,"data":{"kwh":7.5}}'],
])("a record that is %s is kept under another key", async (_name, text) => {
  storage.values.set("kilovan/records/driver/reading", text);
  const record = persistence.openRecord(FORMAT, "driver");

  expect(await record.readValue()).toBeNull();
  await record.writeValue({ kwh: 1 });
  await persistence.clearCache();

  expect([...storage.values]).toContainEqual([
    expect.stringMatching(/^kilovan\/unreadable\/driver\/reading\//),
    text,
  ]);
});

test("an invalid cache document is removed", async () => {
  storage.values.set("kilovan/cache/reading", "{");
  expect(await persistence.openCache(FORMAT).readValue()).toBeNull();
  expect(storage.values.size).toBe(0);
});

test("a value that could not be read back is not written", async () => {
  const record = persistence.openRecord(FORMAT, "driver");
  await record.writeValue({ kwh: 1 });
  await expect(record.writeValue({ kwh: NaN })).rejects.toThrow();
  expect(await record.readValue()).toEqual({ kwh: 1 });
});

test("a storage failure rejects instead of reading as a missing document", async () => {
  storage.isLocked = true;
  await expect(persistence.openRecord(FORMAT, "driver").readValue()).rejects.toThrow("isLocked");
});

test("a slow write completes before the next one", async () => {
  jest.spyOn(storage, "setItem").mockImplementationOnce(async (key, value) => {
    await new Promise((resolve) => setImmediate(resolve));
    storage.values.set(key, value);
  });
  const cache = persistence.openCache(FORMAT);
  await Promise.all([cache.writeValue({ kwh: 1 }), cache.writeValue({ kwh: 2 })]);
  expect(await cache.readValue()).toEqual({ kwh: 2 });
});

test("clearCache keeps records and preferences", async () => {
  await persistence.openCache(FORMAT).writeValue({ kwh: 1 });
  await persistence.openRecord(FORMAT, "driver").writeValue({ kwh: 2 });
  await persistence.openPreference(FORMAT).writeValue({ kwh: 3 });
  await persistence.clearCache();
  expect(await storage.getAllKeys()).toEqual([
    "kilovan/records/driver/reading",
    "kilovan/preferences/reading",
  ]);
});

test("a secret of an earlier installation is removed", async () => {
  const secret = persistence.openSecret(FORMAT);
  await secret.writeValue({ kwh: 1 });
  expect(await secret.readValue()).toEqual({ kwh: 1 });

  storage.values.clear();

  expect(await secret.readValue()).toBeNull();
  expect(secureStorage.values.size).toBe(0);
});

test("nothing is written after stop", async () => {
  const write = persistence.openCache(FORMAT).writeValue({ kwh: 1 });
  persistence.stop();
  await expect(write).rejects.toThrow("stopped");
  expect(storage.values.size).toBe(0);
});
