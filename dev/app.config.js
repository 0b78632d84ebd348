const path = require('node:path');

const { expo } = require('../app.json');

// Expo resolves the icon against this directory but the favicon against the working directory.
module.exports = {
  expo: {
    ...expo,
    icon: path.join('..', expo.icon),
    web: { ...expo.web, favicon: path.resolve(__dirname, '..', expo.web.favicon) },
  },
};
