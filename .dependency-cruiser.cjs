const never = (name, from, to, more = {}) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: '\\.test\\.' },
  to: { path: to, ...more },
});
const app = (folders) => `^frontend/app/(${folders})/`;

module.exports = {
  forbidden: [
    never('no-cycles', '', undefined, { circular: true }),
    never('contract-stands-alone', '^contract/', '^(backend|frontend)/'),
    never('backend-not-frontend', '^backend/', '^frontend/'),
    never('frontend-not-backend', '^frontend/', '^backend/'),
    never('platform-knows-no-module', '^backend/src/platform/', '^backend/src/modules/'),
    never('modules-by-index', '^backend/src/modules/([^/]+)/', '^backend/src/modules/', {
      pathNot: ['^backend/src/modules/$1/', '^backend/src/modules/[^/]+/index\\.ts$'],
    }),
    never('features-by-index', '^frontend/app/(features/[^/]+|[^/]+)/', app('features'), {
      pathNot: ['^frontend/app/$1/', '^frontend/app/features/[^/]+/index\\.ts$'],
    }),
    never('screens-below-navigation', app('screens'), app('navigation')),
    never('features-below-screens', app('features'), app('navigation|screens')),
    never(
      'basics-know-no-domain',
      app('components|layout|hooks|services|reducers|store|i18n'),
      app('navigation|screens|features'),
    ),
    never('utils-stand-alone', app('utils'), '^frontend/app/', { pathNot: app('utils') }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    includeOnly: '^(contract|backend|frontend)/(src|app)/',
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
