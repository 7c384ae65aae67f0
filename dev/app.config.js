const { version } = require('../package.json');

module.exports = {
  name: 'Cat Meow Diary',
  slug: 'cat-meow-diary-preview',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};
