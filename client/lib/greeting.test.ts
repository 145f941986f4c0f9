import { getFirstName, getGreeting, getInitials } from "./greeting";

test.each([
  [3, "Good evening"],
  [4, "Good morning"],
  [12, "Good afternoon"],
  [18, "Good evening"],
])("hour %d gives %s", (hour, expected) => {
  expect(getGreeting(hour)).toBe(expected);
});

test.each([
  ["Sam Rivera", "SR"],
  [" émile  de la Cruz ", "ÉC"],
  ["Noor", "N"],
  ["𠮷田", "𠮷"],
  ["", ""],
])("the initials of %j are %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test("getFirstName ignores leading whitespace", () => {
  expect(getFirstName(" Sam Rivera")).toBe("Sam");
});
