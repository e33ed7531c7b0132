const appConfig = require('../app/tailwind.config');

module.exports = { ...appConfig, content: [...appConfig.content, `${__dirname}/src/app/**/*.tsx`] };
