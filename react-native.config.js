module.exports = {
  dependencies: {
    // Its Android half signs in through a web view, which Tidewren does not offer.
    '@invertase/react-native-apple-authentication': { platforms: { android: null } },
  },
};
