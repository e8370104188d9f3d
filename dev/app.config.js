const { expo } = require('../app.json');

// Icons, plugins and permission texts apply only to native builds, made from the repository root.
const { name, slug, scheme, version, orientation, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
};
