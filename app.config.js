/** Server pages that open in the app when it is installed. */
const APP_LINK_PATH_PREFIXES = ['/invite/', '/case/'];

/** Adds universal links and app links for the server's host. Both systems require HTTPS. */
module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    return config;
  }

  const host = new URL(apiUrl).hostname;
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
        },
      ],
    },
  };
};
