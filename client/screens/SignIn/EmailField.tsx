import type { ReactElement } from "react";

import { TextField, type TextFieldProps } from "@/components/TextField";

export function EmailField(fieldProps: Omit<TextFieldProps, "label" | "icon">): ReactElement {
  return (
    <TextField
      label="Work email"
      icon="mail"
      placeholder="name@company.com"
      inputMode="email"
      // Password managers pair a password with a username field, not with an email field.
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
