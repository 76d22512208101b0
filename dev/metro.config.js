const createMetroConfig = require("../metro.shared.js");

module.exports = createMetroConfig(__dirname);
