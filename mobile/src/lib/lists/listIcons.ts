/** `name` is the stored value and the Ionicons glyph. */
export const LIST_ICONS = [
  { name: 'cart', label: 'Trolley' },
  { name: 'basket', label: 'Basket' },
  { name: 'restaurant', label: 'Meal' },
  { name: 'balloon', label: 'Party' },
  { name: 'gift', label: 'Gift' },
  { name: 'hammer', label: 'DIY' },
  { name: 'home', label: 'Home' },
  { name: 'leaf', label: 'Garden' },
  { name: 'medkit', label: 'Pharmacy' },
  { name: 'shirt', label: 'Clothes' },
  { name: 'school', label: 'School' },
  { name: 'paw', label: 'Pets' },
  { name: 'airplane', label: 'Holiday' },
  { name: 'football', label: 'Sport' },
  { name: 'book', label: 'Books' },
] as const;

export type ListIconName = (typeof LIST_ICONS)[number]['name'];

/** Returns the default icon if `storedIcon` is not one of `LIST_ICONS`. */
export function getListIcon(storedIcon: string | undefined): ListIconName {
  return LIST_ICONS.find((icon) => icon.name === storedIcon)?.name ?? 'cart';
}
