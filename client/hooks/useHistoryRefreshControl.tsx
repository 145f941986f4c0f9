import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useAsyncAction } from "./useAsyncAction";
import { useServices } from "./useServices";
import { useTheme } from "./useTheme";

/** Returns the `refreshControl` of a scroll view that shows jobs or totals. */
export function useHistoryRefreshControl(): ReactElement<RefreshControlProps> {
  const { history } = useServices();
  const { colors } = useTheme();
  const refresh = useAsyncAction(() => history.refreshHistory());
  return (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={refresh.runAction}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
