export * from './colors';
export * from './heatColors';
export * from './metrics';
export * from './scheme';
export * from './typography';
