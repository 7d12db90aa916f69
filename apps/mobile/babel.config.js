module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    overrides: [
      {
        exclude: /node_modules/,
        // Only functions that start with 'use memo'. It is set here, not in app.json, so that Jest runs the same code.
        plugins: [['react-compiler', { compilationMode: 'annotation', panicThreshold: 'all_errors' }]],
      },
    ],
  };
};
