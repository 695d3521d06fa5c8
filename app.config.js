// The web build sets this to ".", so that the export works under any path.
const baseUrl = process.env.WEB_BASE_URL;

module.exports = ({ config }) => ({ ...config, experiments: { baseUrl } });
