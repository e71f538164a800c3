module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, in which it has no `import()`.
  env: { test: { include: './src', plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
