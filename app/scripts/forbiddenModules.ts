const FORBIDDEN_MODULE_PATTERNS = [
  /^(app|core)\/(dev|test|scripts)\//,
  /^(app|core)\/(?!node_modules\/).*\.test\.\w+$/,
  /^(server|e2e|bench)\//,
  /(^|\/)node_modules\/(react-native-web|react-dom)\//,
];

/** `modulePaths` are relative to the repository root. */
export const findForbiddenModules = (modulePaths: string[]): string[] =>
  modulePaths
    .map(modulePath => modulePath.replaceAll('\\', '/'))
    .filter(modulePath =>
      FORBIDDEN_MODULE_PATTERNS.some(pattern => pattern.test(modulePath)),
    );
