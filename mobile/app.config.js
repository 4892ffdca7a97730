module.exports = ({ config }) => ({
  ...config,
  extra: { ...config.extra, serverAddress: process.env.API_URL },
});
