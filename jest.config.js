const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@assets/(.*)$": "<rootDir>/assets/$1",
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "node",
      testMatch: ["<rootDir>/test/{entities,faults,locales,plugins,storage,utils}/**/*.test.js"],
      transform: { "\\.js$": ["babel-jest", { configFile: false, plugins: ["@babel/plugin-transform-modules-commonjs"] }] },
      moduleNameMapper,
    },
  ],
};
