export function NextReminderTile() {
  return null;
}
