export const IMPORT_SOURCE_TEXTS = {
  contacts: {
    screenTitle: 'Import from Contacts',
    permission: {
      icon: 'people',
      title: 'Find birthdays in your contacts',
      explanation: 'Next, your phone asks for access. Kinweek keeps only names and dates.',
      deniedTitle: 'Contacts access is off',
      deniedExplanation:
        'Allow it in Settings, and Kinweek will find the birthdays in your contacts.',
    },
    readingTitle: 'Reading your contacts…',
    emptyMessage: 'None of the contacts that Kinweek can see has a birthday saved.',
    failureTitle: 'Couldn’t read your contacts',
  },
  calendar: {
    screenTitle: 'Import from Calendar',
    permission: {
      icon: 'calendar',
      title: 'Find birthdays in your calendars',
      explanation: 'Next, your phone asks for access. Kinweek keeps only names and dates.',
      deniedTitle: 'Calendar access is off',
      deniedExplanation:
        'Allow it in Settings, and Kinweek will find the birthdays in your calendars.',
    },
    readingTitle: 'Reading your calendars…',
    emptyMessage: 'Kinweek looks for yearly all-day events with titles like “Sam’s birthday”.',
    failureTitle: 'Couldn’t read your calendars',
  },
} as const;
