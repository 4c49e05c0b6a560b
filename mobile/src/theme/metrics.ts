/** `lg` is the screen padding and `row` the horizontal padding inside a card. */
export const spacing = { xs: 4, sm: 8, md: 12, row: 14, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { chip: 5, badge: 8, control: 12, button: 14, card: 16, sheet: 24 } as const;

export const sizes = {
  touchTarget: 44,
  row: 48,
  button: 50,
  roundButton: 40,
  tabBar: 54,
  bottomBar: 72,
  hourAxis: 42,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;
