import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { userInfo } from "node:os";

import { defaults, Pool, type QueryResultRow } from "pg";

import accounts from "../accounts.json";

// Matches libpq, which the server uses, for an address that names no user or no host.
defaults.user = userInfo().username;
defaults.host =
  ["/var/run/postgresql", "/tmp"].find((directory) => existsSync(`${directory}/.s.PGSQL.5432`)) ??
  "localhost";

export interface TestDriverOptions {
  displayName?: string;
  /** The serial of a seeded unit to pair the driver with, or null for none. */
  unitId?: string | null;
}

export interface TestDriver {
  id: string;
  email: string;
  password: string;
  unitId: string | null;
}

/** Plain SQL access to a test server's database. */
export class TestDatabase {
  private readonly pool: Pool;

  constructor(databaseUrl: string) {
    this.pool = new Pool({ connectionString: databaseUrl, max: 2 });
  }

  async runQuery<Row extends QueryResultRow>(
    statement: string,
    ...values: unknown[]
  ): Promise<Row[]> {
    return (await this.pool.query<Row>(statement, values)).rows;
  }

  /** Registers a driver with no history in the seeded zone. */
  async createDriver({
    displayName = "Sam Rivera",
    unitId = accounts.drivers.active.unitId,
  }: TestDriverOptions = {}): Promise<TestDriver> {
    const template = accounts.drivers.active;
    const id = randomUUID();
    const email = `driver-${id.slice(0, 8)}@kilovan.example`;
    await this.runQuery("UPDATE fleet_driver SET unit_id = NULL WHERE unit_id = $1", unitId);
    await this.runQuery(
      `WITH template AS (
         SELECT password, zone_id, rate_per_kwh
         FROM accounts_user JOIN fleet_driver ON user_id = accounts_user.id WHERE email = $5
       ), new_user AS (
         INSERT INTO accounts_user (id, email, password, is_superuser)
         SELECT $1, $2, password, false FROM template
       )
       INSERT INTO fleet_driver (id, user_id, display_name, unit_id, zone_id, rate_per_kwh, van_plate)
       SELECT $1, $1, $3, $4, zone_id, rate_per_kwh, 'FL-4821' FROM template`,
      id,
      email,
      displayName,
      unitId,
      template.email,
    );
    return { id, email, password: template.password, unitId };
  }

  /** Ends every shift and open job, so that one test's drivers and requests never meet the next one's. */
  async resetFleet(): Promise<void> {
    await this.runQuery("UPDATE fleet_driver SET on_shift = false WHERE on_shift");
    await this.runQuery("UPDATE jobs_job SET status = 'completed' WHERE status = 'charged'");
    await this.runQuery("UPDATE jobs_job SET status = 'failed' WHERE status = 'charging'");
    await this.runQuery(
      `UPDATE jobs_job SET status = 'cancelled', cancel_reason = 'dispatcher_cancelled' WHERE ended_at IS NULL`,
    );
    await this.runQuery("UPDATE fleet_unit SET last_soc = NULL");
    await this.runQuery("DELETE FROM accounts_attemptcounter");
  }

  closeConnections(): Promise<void> {
    return this.pool.end();
  }
}
