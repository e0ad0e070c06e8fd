const { expo } = require('../app.json');

// Config plugins and store settings are left out: this entry runs in Expo Go or a browser.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  icon: '../assets/icon.png',
  platforms: [...expo.platforms, 'web'],
  web: { favicon: '../assets/icon.png' },
};
