// The areas that a browser needs to sign in or join.
export * from './account';
export * from './common';
export * from './family';
export * from './lock';
export * from './sharing';
