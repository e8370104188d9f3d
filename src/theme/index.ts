export * from './palettes';
export * from './scales';
export * from './tones';
export * from './typography';
