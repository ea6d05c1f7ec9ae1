export { MomentEditor } from './MomentEditor';
export { MomentInvitation } from './MomentInvitation';
export { useMomentsWithPerson, useUpcomingMoments } from './momentQueries';
export { MomentView } from './MomentView';
export { useMomentReminders } from './useMomentReminders';
