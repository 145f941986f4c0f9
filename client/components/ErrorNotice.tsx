import type { ReactElement } from "react";

import { Notice } from "./Notice";

/** Shows the `errorMessage` of `useAsyncAction`, or nothing while it is null. */
export function ErrorNotice({
  message,
}: {
  message: string | null | undefined;
}): ReactElement | null {
  return message ? <Notice tone="danger" message={message} /> : null;
}
