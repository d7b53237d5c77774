module.exports = {
  dependencies: {
    // The library's own entry goes through `reactNativeHost`, which is null in Expo's generated app.
    'react-native-notifications': {
      platforms: { android: { packageInstance: 'new RNNotificationsPackage(getApplication())' } },
    },
  },
};
