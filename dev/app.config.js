const { expo } = require('../app.json');

const { name, slug, scheme, version, orientation, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single' },
};
