// `require.context` exists only in Metro, so tests replace this module.
export const routeContext = require.context('./app');
