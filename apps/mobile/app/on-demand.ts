/* eslint-disable @typescript-eslint/no-require-imports */

/**
 * What Home does not need is required at its first use, so that a launch does not pay for it.
 * `import()` would cut the web build into files that a browser cannot fetch when it is offline.
 */
export const onDemand = {
  sheet: () =>
    require('@/components/reactions/QuickReactionSheet') as typeof import('@/components/reactions/QuickReactionSheet'),
  insights: () => require('./InsightsScreen') as typeof import('./InsightsScreen'),
  insightsPages: () => require('./insights-pages') as typeof import('./insights-pages'),
  plainScreens: () => require('./plain-screens') as typeof import('./plain-screens'),
};
