const { expo: releaseConfig } = require("../app.json");

// Native projects are built from the repository root; this root only serves JavaScript.
module.exports = {
  ...releaseConfig,
  platforms: [...releaseConfig.platforms, "web"],
  icon: "../src/assets/icon.png",
  android: { package: releaseConfig.android.package },
  locales: {},
  plugins: [],
  web: { output: "single", favicon: "../src/assets/icon.png" },
};
