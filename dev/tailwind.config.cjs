const path = require('node:path');
const mobileConfig = require('../mobile/tailwind.config.js');

module.exports = { ...mobileConfig, content: [...mobileConfig.content, path.join(__dirname, 'app/**/*.tsx')] };
