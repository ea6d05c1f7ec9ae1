export function PeopleSection(): null {
  return null;
}
