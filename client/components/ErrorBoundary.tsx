import { Component, type ReactNode } from "react";

import { Button } from "./Button";
import { CallDispatchButton } from "./CallDispatchButton";
import { EmptyState } from "./EmptyState";
import { OverlayHost } from "./Overlay";
import { Screen } from "./Screen";

interface ErrorBoundaryState {
  hasError: boolean;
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
