export function JourneyCards(): null {
  return null;
}
