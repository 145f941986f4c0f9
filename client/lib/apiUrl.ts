import { z } from "zod";

/** Validates EXPO_PUBLIC_API_URL. Tokens and locations go to this address, so it must be HTTPS. */
export const apiUrlSchema = z
  .string({ error: "EXPO_PUBLIC_API_URL is not set." })
  .trim()
  .refine(
    (text) => /^https:\/\/[^\s/?#@][^\s?#@]*$/.test(text) && z.url().safeParse(text).success,
    {
      error: ({ input }) =>
        `EXPO_PUBLIC_API_URL must be an HTTPS base URL such as https://dispatch.example.com, got "${input}".`,
    },
  );
