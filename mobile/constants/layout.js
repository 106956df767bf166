/** The scales for space, corners and sizes, in points. */

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { row: 12, card: 16, field: 20, sheet: 20, pill: 999 };

export const SIZE = {
  target: 44,
  control: 50,
  row: 68,
  addButton: 56,
  tabBar: 70,
  chart: 220,
  column: 560,
};
