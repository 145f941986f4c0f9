import { randomUUID } from "node:crypto";

import type { TestServer } from "../../dev/testing/startTestServer";
import vehicles from "../../dev/vehicles.json";

/** Gives a seeded server two active jobs, waiting requests, flagged jobs and a failed notification. */
export async function createBusyFleet({ customerApi, database }: TestServer): Promise<void> {
  for (const [index, vehicle] of vehicles.slice(0, 5).entries()) {
    await customerApi.createRequest({
      ...vehicle,
      id: randomUUID(),
      customerRef: `customer-${4810 + index}`,
      lat: 38.905 - index * 0.002,
      lng: -77.035 + index * 0.003,
    });
  }
  await database.runQuery(`
    UPDATE jobs_job SET requested_at = now() - (5 - right(customer_ref, 1)::int) * interval '170 s'
    WHERE ended_at IS NULL;

    CREATE TEMPORARY TABLE shifts (name, serial, soc, fix_age, customer_ref) ON COMMIT DROP AS VALUES
      ('Sam Rivera', 'KV-0142', 82, interval '4 s', 'customer-4810'),
      ('Alex Lindqvist', 'KV-0163', 47, interval '9 s', 'customer-4811'),
      ('Noor Haddad', 'KV-0157', 8, interval '6 min', NULL);
    UPDATE fleet_unit SET last_soc = soc FROM shifts WHERE fleet_unit.serial = shifts.serial;
    UPDATE fleet_driver
    SET on_shift = true, unit_id = serial, last_lat = 38.899, last_lng = -77.026, last_seen_at = now() - fix_age
    FROM shifts WHERE display_name = name;
    UPDATE jobs_job
    SET status = 'en_route', driver_id = driver.id, unit_id = serial, rate_per_kwh = driver.rate_per_kwh,
      accepted_at = requested_at + interval '20 s'
    FROM shifts JOIN fleet_driver driver ON display_name = name
    WHERE jobs_job.customer_ref = shifts.customer_ref AND ended_at IS NULL;

    WITH flagged AS (
      UPDATE jobs_job SET is_flagged = true, flag_reason = 'The meter record has no signature.'
      WHERE id IN (SELECT id FROM jobs_job WHERE status = 'completed' ORDER BY ended_at DESC LIMIT 2)
      RETURNING id
    )
    UPDATE charging_chargesession SET is_signed = false, meter_signature = ''
    WHERE job_id IN (SELECT id FROM flagged);

    WITH message AS (
      INSERT INTO notifications_pushmessage (message_id, stream, recipient_type, recipient, event_type,
        title, body, data, status, created_at, next_attempt_at, attempt_count)
      SELECT gen_random_uuid(), id, 'customer', customer_ref, 'arriving', 'Your driver is arriving',
        'We are almost at your car.', '{}', 'failed', arrived_at, arrived_at, 1
      FROM jobs_job WHERE is_flagged ORDER BY requested_at LIMIT 1
      RETURNING id, created_at
    )
    INSERT INTO notifications_deliveryattempt (message_id, started_at, duration_ms, error)
    SELECT id, created_at, 84, 'The receiver rejected the message with HTTP 422.' FROM message;
  `);
}
