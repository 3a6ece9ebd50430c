const { expo } = require('../app.json');

// Icons, locales and plugins only affect a native build, which is made from the root project.
const { icon, locales, plugins, android, ...sharedConfig } = expo;

module.exports = {
  ...sharedConfig,
  platforms: [...expo.platforms, 'web'],
  android: { package: android.package },
  web: { output: 'single' },
};
