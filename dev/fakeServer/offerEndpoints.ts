import type { OfferRow } from "./FakeStore";
import { defineEndpoint, type Endpoint, type FakeRequest, HttpError } from "./http";

function getOfferRow({ store, id, getDriver }: FakeRequest): OfferRow {
  const driver = getDriver();
  const row = store.offers.find(({ offer, driverId }) => offer.id === id && driverId === driver.id);
  if (!row) throw new HttpError(404, "not_found", `Offer ${id} does not exist.`);
  return row;
}

export const offerEndpoints: Endpoint[] = [
  defineEndpoint("get", "/offers/live", ({ store, getDriver }) => {
    const driver = getDriver();
    const row = store.offers.find(
      ({ driverId, closeReason }) => driverId === driver.id && closeReason === null,
    );
    if (!row) return { offer: null };
    return {
      offer: {
        ...row.offer,
        expiresInMs: row.createdAt + row.offer.expiresInMs - store.clock.getTime(),
      },
    };
  }),

  defineEndpoint("post", "/offers/{offer_id}/accept", (request) => {
    const { store, getDriver } = request;
    const row = getOfferRow(request);
    const jobRow = store.getJobRow(row.offer.jobId);
    // No realtime message, as when the response is faster than the socket.
    if (store.isAcceptConflicting) row.closeReason ??= "taken";
    if (row.closeReason === null) {
      jobRow.driverId = row.driverId;
      jobRow.job.offeredAt = new Date(row.createdAt).toISOString();
      store.moveJob(jobRow, "accepted");
      store.closeOffers((other) => other === row, "accepted");
      store.closeOffers((other) => other.offer.jobId === jobRow.job.id, "taken");
    }
    if (row.closeReason === "accepted")
      return { job: jobRow.job, unitToken: store.getUnitToken(jobRow, getDriver()) };
    if (row.closeReason === "taken")
      throw new HttpError(409, "job_taken", "Job taken by another driver.");
    if (row.closeReason === "cancelled")
      throw new HttpError(409, "job_cancelled", "The job was cancelled.");
    throw new HttpError(409, "offer_expired", "The offer has expired.");
  }),

  defineEndpoint("post", "/offers/{offer_id}/decline", (request) => {
    const row = getOfferRow(request);
    request.store.closeOffers((other) => other === row, "declined");
  }),
];
