import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ErrorNotice } from "@/components/ErrorNotice";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useAppStore } from "@/hooks/useAppStore";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useServices } from "@/hooks/useServices";
import { emailSchema, getFieldError } from "@/lib/credentials";
import type { RootScreenProps } from "@/navigation/types";

import { EmailField } from "./EmailField";
import { FormScreen } from "./FormScreen";

export function ForgotPasswordScreen({
  navigation,
}: RootScreenProps<"ForgotPassword">): ReactElement {
  const { auth, stores } = useServices();
  const email = useAppStore("signInForm", (state) => state.email);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [requestedEmail, setRequestedEmail] = useState<string | null>(null);
  const emailError = getFieldError(emailSchema, email);
  const reset = useAsyncAction(async (address: string) => {
    await auth.requestPasswordReset(address);
    setRequestedEmail(address);
  });
  const header = <ScreenHeader title="Reset password" onBack={navigation.goBack} />;

  function submitForm(): void {
    setHasSubmitted(true);
    if (emailError) return;
    Keyboard.dismiss();
    void reset.runAction(emailSchema.parse(email));
  }

  if (requestedEmail !== null) {
    return (
      <FormScreen
        header={header}
        footer={<Button label="Back to sign-in" onPress={navigation.goBack} />}
      >
        <EmptyState
          icon="mail"
          tone="primary"
          title="Check your email"
          message={`If ${requestedEmail} has a Kilovan account, a link to set a new password is on its way.`}
          action={{
            label: "Use another email",
            variant: "text",
            onPress: () => setRequestedEmail(null),
          }}
        />
      </FormScreen>
    );
  }

  return (
    <FormScreen
      header={header}
      footer={
        <>
          <ErrorNotice message={reset.errorMessage} />
          <Button label="Send reset link" isPending={reset.isPending} onPress={submitForm} />
        </>
      }
    >
      <AppText color="textMuted">{"We'll email you a link to set a new password."}</AppText>
      <EmailField
        autoFocus
        value={email}
        error={hasSubmitted ? emailError : undefined}
        returnKeyType="send"
        onChangeText={(text) => stores.signInForm.setState({ email: text })}
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
