export const GIFT_STATUS_OPTIONS = {
  idea: { value: 'idea', label: 'Idea', icon: 'bulb-outline', tone: 'accent' },
  bought: { value: 'bought', label: 'Bought', icon: 'bag-check-outline', tone: 'success' },
  given: { value: 'given', label: 'Given', icon: 'gift-outline', tone: 'secondary' },
} as const;
