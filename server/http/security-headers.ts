import helmet from 'helmet';

export const securityHeaders = helmet({
  contentSecurityPolicy: {
    // Helmet's defaults would upgrade requests to HTTPS, which a shop's own network does not have.
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'", 'data:', 'blob:'],
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"], // The barcode reader is WebAssembly.
      styleSrc: ["'self'", "'unsafe-inline'"],
      connectSrc: ['*', 'data:', 'blob:'], // The sign-in screen can name another server.
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'self'"],
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
});
