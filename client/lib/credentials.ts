import { z } from "zod";

/** The pattern is lenient, so that it never refuses an address that the server has registered. */
export const emailSchema = z
  .string()
  .trim()
  .min(1, "Enter your work email.")
  .max(254, "This email is too long.")
  .regex(/^[^\s@]+@[^\s@]+$/, "Enter an email like name@company.com.");

export const passwordSchema = z.string().min(1, "Enter your password.");

/** Returns the message of the first rule of `schema` that `value` violates. */
export function getFieldError(schema: z.ZodString, value: string): string | undefined {
  return schema.safeParse(value).error?.issues[0].message;
}
