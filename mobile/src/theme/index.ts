export * from './metrics';
export * from './palettes';
export * from './themeContext';
export * from './tint';
export * from './typography';
