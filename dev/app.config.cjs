const { createAppConfig } = require('../mobile/app.config.ts');

module.exports = { ...createAppConfig('../mobile/assets'), platforms: ['ios', 'android', 'web'] };
