// Adds to app.json what depends on the server that a build is for: that server's links open in the app.

/** The screens that invites, password resets and emailed alerts link to. The vendor portal stays in the browser. */
const LINKED = ['/sign-up', '/reset-password', '/alerts', '/settings/', '/staff-bank', '/payment'].concat([
  '/invoice/',
  '/order/',
  '/expense/',
  '/vendor/',
]);

module.exports = ({ config }) => {
  const server = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!server?.startsWith('https://')) return config;
  const { hostname: host } = new URL(server);
  const data = LINKED.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix }));
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [{ action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data }],
    },
  };
};
