/** Route names, with the parameters that each takes. */
export const ROUTES = {
  tabs: 'Tabs',
  timeline: 'Timeline',
  log: 'Log', // { segment? }
  diary: 'Diary',
  health: 'Health',
  settings: 'Settings',

  firstRun: 'FirstRun',
  addChild: 'AddChild',
  editChild: 'EditChild', // { childId }
  deleteChild: 'DeleteChild', // { childId }
  milestone: 'Milestone', // { childId, milestoneId }
  urgentHelp: 'UrgentHelp',
  sleepForm: 'SleepForm', // { childId, sleepLogId? }
  feedForm: 'FeedForm', // { childId, feedLogId?, kind? }
  growthForm: 'GrowthForm', // { childId, growthEntryId?, date? }
  growthChart: 'GrowthChart', // { childId, measure?, growthEntryId? }
  diaryEntry: 'DiaryEntry', // { childId, entryId }
  diaryForm: 'DiaryForm', // { childId, entryId?, milestoneId?, title?, date? }
  photoViewer: 'PhotoViewer', // { entryId, photoIndex }
  diaryExport: 'DiaryExport', // { childId }
  diaryPreview: 'DiaryPreview', // { childId, startDate, endDate, isCoverPhotoOnly }
  visit: 'Visit', // { childId, visitId }
  visitSummary: 'VisitSummary', // { childId, visitId? }
  checkupForm: 'CheckupForm', // { childId, checkupId }
  appointmentForm: 'AppointmentForm', // { childId, checkupId }
  questionsForm: 'QuestionsForm', // { childId, checkupId }
  about: 'About',
};
