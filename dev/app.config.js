const { expo: releaseConfig } = require('../app.json');

// The dev project runs only in the browser, so it takes none of the native configuration.
module.exports = {
    name: releaseConfig.name,
    slug: releaseConfig.slug,
    version: releaseConfig.version,
    scheme: releaseConfig.scheme,
    platforms: ['web'],
    web: { ...releaseConfig.web, favicon: `../${releaseConfig.web.favicon}` },
    experiments: { ...releaseConfig.experiments, typedRoutes: false },
};
