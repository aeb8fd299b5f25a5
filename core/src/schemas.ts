// A separate entry, so that the app loads zod with its first response and not at launch.
export * from './contract/fields';
export * from './contract/outbreak';
export * from './contract/region';
export * from './contract/snapshot';
export * from './contract/source';
