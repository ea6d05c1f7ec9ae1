export function MeteorSessionsCard(): null {
  return null;
}
