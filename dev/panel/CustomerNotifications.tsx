import { type ReactElement, useEffect, useState } from "react";

import type { ReceivedPush } from "../runner/pushReceiver";
import { PanelText, Section } from "./controls";

const POLL_INTERVAL_MS = 2000;
const SHOWN_PUSH_COUNT = 4;

/** Shows what the development push receiver got for customers, newest first. */
export function CustomerNotifications({ receiverUrl }: { receiverUrl: string }): ReactElement {
  const [pushes, setPushes] = useState<ReceivedPush[] | null>([]);
  useEffect(() => {
    const timer = setInterval(() => {
      fetch(receiverUrl)
        .then((response) => response.json() as Promise<ReceivedPush[]>)
        .then(
          (received) =>
            setPushes(
              received.filter((push) => push.recipientType === "customer" && push.title !== null),
            ),
          () => setPushes(null),
        );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [receiverUrl]);

  return (
    <Section title="Customer's notifications">
      {pushes === null && <PanelText>The push receiver does not answer.</PanelText>}
      {pushes?.length === 0 && <PanelText>None yet.</PanelText>}
      {pushes
        ?.slice(-SHOWN_PUSH_COUNT)
        .reverse()
        .map(({ id, title, body }) => (
          <PanelText key={id}>
            {title}: {body}
          </PanelText>
        ))}
    </Section>
  );
}
