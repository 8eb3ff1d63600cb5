const { name, slug, version, scheme, orientation, userInterfaceStyle } =
  require('../app.json').expo;

// Plugins and icons are left out: their paths are relative to the repository root, and they only
// affect a native build.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['android', 'ios', 'web'],
};
