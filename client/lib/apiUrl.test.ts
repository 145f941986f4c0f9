import { apiUrlSchema } from "./apiUrl";

test.each(["https://dispatch.example.com", "https://example.com:8443/api/"])(
  "%s is accepted",
  (url) => {
    expect(apiUrlSchema.parse(` ${url}\n`)).toBe(url);
  },
);

test.each([
  "",
  "dispatch.example.com",
  "http://dispatch.example.com",
  "http://localhost:8000",
  "https://",
  "https://example.com:port",
  "https://user:password@example.com",
  "https://example.com?fleet=1",
])('"%s" is refused with a message that quotes it', (url) => {
  expect(apiUrlSchema.safeParse(url).error.issues[0].message).toBe(
    `EXPO_PUBLIC_API_URL must be an HTTPS base URL such as https://dispatch.example.com, got "${url}".`,
  );
});
