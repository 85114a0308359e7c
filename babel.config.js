const HOST_NAME = /^[a-z0-9-]+(\.[a-z0-9-]+)*\.[a-z][a-z0-9-]+$/;

function releaseServerUrl() {
  const host = process.env.TIDEWREN_HOST ?? '';
  if (!HOST_NAME.test(host)) {
    throw new Error(
      `Set TIDEWREN_HOST to the host name of your https server, such as tidewren.example.com, with no scheme, port or path. It is "${host}".`,
    );
  }
  return `https://${host}`;
}

function debugServerUrl(platform) {
  // 10.0.2.2 is the Android emulator's name for the computer that runs it.
  const computer = platform === 'android' ? '10.0.2.2' : 'localhost';
  return process.env.TIDEWREN_DEV_URL || `http://${computer}:3000`;
}

module.exports = api => {
  const platform = api.caller(caller => caller?.platform);
  const isRelease = api.env('production');
  const serverUrl = api.cache.using(() =>
    isRelease ? releaseServerUrl() : debugServerUrl(platform),
  );

  return {
    presets: ['module:@react-native/babel-preset'],
    // zod uses `export * as`, which the preset leaves for Metro to trip over.
    plugins: ['@babel/plugin-transform-export-namespace-from'],
    overrides: [
      {
        test: './src/services/phone/backend.ts',
        plugins: [['transform-define', { __SERVER_URL__: serverUrl }]],
      },
    ],
  };
};
