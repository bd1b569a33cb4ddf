// The screens outside Home and Insights, which load together at the first visit to one.
export { DogFormScreen } from './DogFormScreen';
export { DogListScreen } from './DogListScreen';
export { DrilldownScreen } from './DrilldownScreen';
export { EventFormScreen } from './EventFormScreen';
export { FirstDogScreen } from './FirstDogScreen';
export { HistoryScreen } from './HistoryScreen';
export { MapScreen } from './MapScreen';
export { PastWalkScreen } from './PastWalkScreen';
export { PrivacyScreen } from './PrivacyScreen';
export { ReactionDetailScreen } from './ReactionDetailScreen';
export { ReactionFormScreen } from './ReactionFormScreen';
export { RepairedScreen } from './RepairedScreen';
export { SettingsAndPrivacyScreen } from './SettingsAndPrivacyScreen';
export { TrainersScreen } from './TrainersScreen';
export { UnfinishedScreen } from './UnfinishedScreen';
export { WalkFormScreen } from './WalkFormScreen';
export { WalkRecordScreen } from './WalkRecordScreen';
