import { type ReactElement, useRef, useState } from "react";
import { Keyboard, StyleSheet, type TextInput, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Logo } from "@/components/Logo";
import { Notice, type NoticeProps } from "@/components/Notice";
import { TextField } from "@/components/TextField";
import { spacing } from "@/constants/layout";
import { useAppStore } from "@/hooks/useAppStore";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { useServices } from "@/hooks/useServices";
import { emailSchema, getFieldError, passwordSchema } from "@/lib/credentials";
import { isServerUnavailable } from "@/lib/errorMessages";
import { NOT_REGISTERED_MESSAGE } from "@/lib/labels";
import type { RootScreenProps } from "@/navigation/types";
import type { SignOutReason } from "@/stores/authStore";
import type { SignInFormState } from "@/stores/signInFormStore";

import { EmailField } from "./EmailField";
import { FormScreen } from "./FormScreen";

const SIGN_OUT_NOTICES: Record<SignOutReason, NoticeProps> = {
  expired: {
    tone: "info",
    icon: "clock",
    message: "Your sign-in has expired. Sign in again to continue.",
  },
  not_registered: { tone: "danger", message: NOT_REGISTERED_MESSAGE },
};

export function SignInScreen({ navigation }: RootScreenProps<"SignIn">): ReactElement {
  const { auth, stores } = useServices();
  const signOutReason = useAppStore("auth", (state) => state.signOutReason);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isShortScreen = useIsShortScreen();
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const { email, password } = useAppStore("signInForm", (state) => state);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const signIn = useAsyncAction(async () => {
    await auth.signIn(email, password);
    setHasSubmitted(false);
    stores.signInForm.setState(stores.signInForm.getInitialState());
  });
  const emailError = getFieldError(emailSchema, email);
  const passwordError = getFieldError(passwordSchema, password);

  function updateForm(changes: Partial<SignInFormState>): void {
    stores.signInForm.setState(changes);
    signIn.clearError();
  }

  function submitForm(): void {
    setHasSubmitted(true);
    if (emailError || passwordError) {
      signIn.clearError();
      (emailError ? emailRef : passwordRef).current?.focus();
      return;
    }
    Keyboard.dismiss();
    void signIn.runAction();
  }

  return (
    <FormScreen
      footer={
        <>
          {signOutReason && !hasSubmitted && <Notice {...SIGN_OUT_NOTICES[signOutReason]} />}
          <ErrorNotice message={signIn.errorMessage} />
          <Button
            label={isServerUnavailable(signIn.error) ? "Try again" : "Sign in"}
            isPending={signIn.isPending}
            onPress={submitForm}
          />
          {!isKeyboardVisible && (
            <AppText variant="caption" color="textMuted" align="center">
              For registered service providers and fleet drivers.
            </AppText>
          )}
        </>
      }
    >
      <View style={isShortScreen ? styles.compactBrand : styles.brand}>
        <Logo size={isShortScreen ? 64 : 76} />
        <View style={styles.titles}>
          <AppText variant="figureSmall" role="heading">
            Kilovan
          </AppText>
          <AppText color="textMuted">Sign in to start your shift.</AppText>
        </View>
      </View>
      <EmailField
        ref={emailRef}
        value={email}
        error={hasSubmitted ? emailError : undefined}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(text) => updateForm({ email: text })}
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <View>
        <TextField
          ref={passwordRef}
          label="Password"
          icon="lock"
          isPassword
          value={password}
          error={hasSubmitted ? passwordError : undefined}
          autoComplete="current-password"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onChangeText={(text) => updateForm({ password: text })}
          onSubmitEditing={submitForm}
        />
        <Button
          label="Forgot password?"
          variant="text"
          onPress={() => navigation.navigate("ForgotPassword")}
          style={styles.link}
        />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  brand: { gap: spacing.xxl, paddingTop: 64, paddingBottom: spacing.xl },
  compactBrand: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  titles: { flexShrink: 1 },
  link: { alignSelf: "flex-end", paddingHorizontal: 0 },
});
