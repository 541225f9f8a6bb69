// One script for the whole desk: the bundler puts what two scripts share into everyone's start-up.
export { EditVenueScreen } from './EditVenueScreen';
export { MemberRecordScreen } from './MemberRecordScreen';
export { OverviewScreen } from './OverviewScreen';
export { DecidedReportsScreen, ModerationQueueScreen } from './QueueScreens';
export { SuspensionsScreen } from './SuspensionsScreen';
