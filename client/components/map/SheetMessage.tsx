import type { ComponentProps, ReactElement } from "react";
import { ScrollView } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { useAnnouncement } from "@/hooks/useAnnouncement";

/** An outcome that replaces the content of the sheet over a map. Screen readers announce it. */
export function SheetMessage(props: ComponentProps<typeof EmptyState>): ReactElement {
  useAnnouncement(props.title);
  return (
    <ScrollView aria-live="assertive" alwaysBounceVertical={false}>
      <EmptyState {...props} />
    </ScrollView>
  );
}
