const appConfig = require("../app.config");

module.exports = {
  ...appConfig,
  icon: "../assets/images/icon.png",
  platforms: [...appConfig.platforms, "web"],
  // Config plugins shape the native projects, which are generated from the root.
  plugins: [],
  web: { bundler: "metro", output: "single" },
  extra: { apiPort: process.env.PORT ?? "8000" },
};
