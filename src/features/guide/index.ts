export function GuideThread(_props: { width: number; height: number }): null {
  return null;
}
export function GuidePill(): null {
  return null;
}
export function SpeakSkyRow(): null {
  return null;
}
