import helmet from 'helmet';

export const securityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // The owner may point the app at another server, and it shows photos and PDFs that it fetched.
      connectSrc: ['*', 'blob:', 'data:'],
      imgSrc: ['*', 'blob:', 'data:'],
      mediaSrc: ["'self'", 'blob:'],
      frameSrc: ["'self'", 'blob:'],
      objectSrc: ['blob:'],
      // Upgrading would break plain HTTP on a home network.
      upgradeInsecureRequests: null,
    },
  },
  crossOriginResourcePolicy: { policy: 'cross-origin' },
});
