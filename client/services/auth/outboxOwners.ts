import { z } from "zod";

import type { Driver } from "@/api/types";

import type { DocumentFormat, Persistence, StoredDocument } from "../persistence";

const ownersSchema = z.array(z.object({ driverId: z.string(), email: z.string() }));

type Owners = z.infer<typeof ownersSchema>;

const OWNERS_FORMAT: DocumentFormat<Owners> = {
  name: "outboxOwners",
  version: 1,
  schema: ownersSchema,
};

/** Lists the drivers who signed out with unsent writes. The server tells a suspended driver no driver id. */
export class OutboxOwners {
  private readonly document: StoredDocument<Owners>;

  constructor(persistence: Persistence) {
    this.document = persistence.openPreference(OWNERS_FORMAT);
  }

  async findDriverId(email: string): Promise<string | null> {
    const owners = (await this.document.readValue()) ?? [];
    return owners.find((owner) => owner.email === email.toLowerCase())?.driverId ?? null;
  }

  async hasUnsentWrites(driverId: string): Promise<boolean> {
    const owners = (await this.document.readValue()) ?? [];
    return owners.some((owner) => owner.driverId === driverId);
  }

  async updateOwner(driver: Driver, hasUnsentWrites: boolean): Promise<void> {
    const owners = ((await this.document.readValue()) ?? []).filter(
      (owner) => owner.driverId !== driver.id,
    );
    if (hasUnsentWrites) owners.push({ driverId: driver.id, email: driver.email.toLowerCase() });
    await (owners.length > 0 ? this.document.writeValue(owners) : this.document.removeValue());
  }
}
