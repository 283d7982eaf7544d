// The app's Babel preset hands Flow files to hermes-parser, whose output ESLint cannot read.
module.exports = {
  parserOptions: {
    requireConfigFile: false,
    babelOptions: { configFile: false, parserOpts: { plugins: ['flow'] } },
  },
};
