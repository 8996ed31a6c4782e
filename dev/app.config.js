const { expo } = require('../app/app.json');

module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single' },
};
