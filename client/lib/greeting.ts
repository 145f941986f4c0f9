/** `hour` is 0 to 23. */
export function getGreeting(hour: number): string {
  if (hour >= 4 && hour < 12) return "Good morning";
  return hour >= 12 && hour < 18 ? "Good afternoon" : "Good evening";
}

function splitName(displayName: string): string[] {
  return displayName.trim().split(/\s+/);
}

export function getFirstName(displayName: string): string {
  return splitName(displayName)[0];
}

/** Returns the first letters of the first and the last word. */
export function getInitials(displayName: string): string {
  const [firstWord, ...otherWords] = splitName(displayName);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => [...word][0])
    .join("")
    .toUpperCase();
}
