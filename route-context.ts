/** The files under `app/`. Only Metro has `require.context`, so tests replace this module. */
export const routeContext = require.context("./app", true, /\.tsx?$/);
