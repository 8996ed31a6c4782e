import { cleanSingleLine } from '../text';

/** A preset or a group. */
export interface SettingsItem {
  id: string;
  name: string;
}

/** Replaces the item that has `item.id`, or appends `item`. Repeating the call adds nothing. */
export function upsertItem<T extends SettingsItem>(items: readonly T[], item: T): T[] {
  if (!items.some(({ id }) => id === item.id)) return [...items, item];
  return items.map((storedItem) => (storedItem.id === item.id ? item : storedItem));
}

export function omitItem<T extends SettingsItem>(items: readonly T[], itemId: string): T[] {
  return items.filter(({ id }) => id !== itemId);
}

/** Compares names without case or extra spaces. */
export function hasItemNamed(items: readonly SettingsItem[], name: string): boolean {
  const lowercaseName = cleanSingleLine(name).toLowerCase();
  return items.some((item) => item.name.toLowerCase() === lowercaseName);
}
