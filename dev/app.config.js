const { expo } = require('../app.json');

// Icons, locales and plugins only affect native builds, which use the root project.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: expo.platforms,
};
