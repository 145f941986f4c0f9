import { Component, type ReactNode } from "react";

import { useAppStore } from "@/hooks/useAppStore";

import { Button } from "./Button";
import { CallDispatchButton } from "./CallDispatchButton";
import { EmptyState } from "./EmptyState";
import { OverlayHost } from "./Overlay";
import { Screen } from "./Screen";
import { StopChargeButton } from "./StopChargeButton";

interface ErrorBoundaryState {
  hasError: boolean;
}

/** An error that recurs on Session Control must not leave the driver without Stop. */
function StopButtonWhileCharging(): ReactNode {
  const isCharging = useAppStore("job", (state) => state.job?.status === "charging");
  return isCharging && <StopChargeButton />;
}

/** Catches render errors, which React logs. The services run outside React and are not affected. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <OverlayHost>
        <Screen
          footer={
            <>
              <Button
                label="Try again"
                icon="refresh-cw"
                onPress={() => this.setState({ hasError: false })}
              />
              <StopButtonWhileCharging />
              <CallDispatchButton />
            </>
          }
        >
          <EmptyState
            icon="alert-triangle"
            tone="warning"
            title="Something went wrong"
            message="This screen couldn't be shown. Your jobs are saved, and a charge in progress keeps running."
          />
        </Screen>
      </OverlayHost>
    );
  }
}
