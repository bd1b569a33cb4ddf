// The screens that open from Insights, which load together at the first visit to one.
export { CategoryScreen } from './CategoryScreen';
export { InsightsBreakdownScreen } from './InsightsBreakdownScreen';
export { InsightsDetailScreen } from './InsightsDetailScreen';
export { SummaryScreen } from './SummaryScreen';
