import type { ComponentProps, ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { useAnnouncement } from "@/hooks/useAnnouncement";

/** An outcome that replaces the content of the sheet over a map. Screen readers announce it. */
export function SheetMessage(props: ComponentProps<typeof EmptyState>): ReactElement {
  useAnnouncement(props.title);
  return (
    <ScrollView alwaysBounceVertical={false}>
      <View aria-live="assertive" collapsable={false}>
        <EmptyState {...props} />
      </View>
    </ScrollView>
  );
}
