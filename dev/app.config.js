const { expo } = require('../app/app.json');

// The other settings configure native builds, and their paths are relative to app/.
const { name, slug, scheme, version, orientation, userInterfaceStyle, platforms } = expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
  web: { output: 'single' },
};
