const { expo } = require('../app.json');

// Asset paths resolve against this directory.
module.exports = {
  expo: { ...expo, icon: `../${expo.icon}`, web: { ...expo.web, favicon: `../${expo.web.favicon}` } },
};
