const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The URL is inlined in cached modules, so a build would otherwise keep the previous build's server.
config.cacheVersion = `${config.cacheVersion}:${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
