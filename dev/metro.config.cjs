module.exports = require('../app/createMetroConfig')(__dirname, 'tailwind.config.cjs');
