module.exports = require('./createMetroConfig')(__dirname, 'tailwind.config.js');
