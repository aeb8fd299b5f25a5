const TEST_FILE = '\\.test\\.tsx?$';
const PHONE_LIBRARIES = [
  '@notifee/',
  '@react-native-async-storage/',
  '@react-native-community/netinfo',
  'react-native-(background-fetch|iap|localize|webview)',
];

const forbidImports = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: TEST_FILE },
  to,
});

module.exports = {
  forbidden: [
    forbidImports('no-cycles', '.', { circular: true }),
    forbidImports(
      'release-code-has-no-stand-ins',
      '^(\\w+/src/|app/platform/|app/index\\.js)',
      { path: '^\\w+/(dev|test|backtest)/' },
    ),
    forbidImports('core-is-self-contained', '^core/src/', {
      pathNot: '^core/src/|node_modules/(moment|zod)/',
    }),
    forbidImports('server-and-app-meet-only-in-core', '^(server|app)/', {
      path: '^(server|app)/',
      pathNot: '^$1/',
    }),
    forbidImports('platform-cannot-name-a-profile', '^app/platform/', {
      path: '^app/src/(domain|store)/',
    }),
    forbidImports(
      'authorities-are-independent',
      '^server/src/sources/([^/]+)/',
      {
        path: '^server/src/(sources/[^/]+|db|scoring)/',
        pathNot: '^server/src/sources/($1|parsing)/',
      },
    ),
    forbidImports('scoring-is-pure', '^server/src/scoring/', {
      pathNot:
        '^core/|^server/src/(scoring/|regions/|groupBy|sources/(source\\.types|defineSource))',
    }),
    forbidImports('domain-is-pure', '^app/src/(domain|text)/', {
      pathNot:
        '^core/|^app/src/(domain|text|content|types|i18n)/|node_modules/(moment|yup)/',
    }),
    forbidImports('app-source-holds-only-interfaces', '^app/src/', {
      path: `^app/platform/|node_modules/(axios|${PHONE_LIBRARIES.join('|')})`,
    }),
    forbidImports('views-go-through-hooks', '^app/src/(components|screens)/', {
      path: '^app/src/(store|api|services)/',
    }),
    forbidImports('components-do-not-import-screens', '^app/src/components/', {
      path: '^app/src/screens/',
    }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^\\w+/(dist|out|android|ios)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
