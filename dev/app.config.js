export default {
  name: 'Piaoji (dev)',
  slug: 'piaoji-dev',
  scheme: 'piaoji',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};
