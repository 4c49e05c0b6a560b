export const TABS = {
  Calendar: { area: 'calendar', icon: 'calendar' },
  Tasks: { area: 'tasks', icon: 'checkmark-circle' },
  Lists: { area: 'lists', icon: 'cart' },
  Birthdays: { area: 'birthdays', icon: 'gift' },
  Family: { area: 'family', icon: 'people' },
} as const;
