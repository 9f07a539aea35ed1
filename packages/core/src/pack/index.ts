export * from './copies';
export * from './ids';
export * from './manifest';
export * from './read';
export * from './write';
