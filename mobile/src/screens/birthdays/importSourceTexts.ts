export const IMPORT_SOURCE_TEXTS = {
  contacts: {
    screenTitle: 'Import from Contacts',
    permission: {
      icon: 'people',
      title: 'Find birthdays in your contacts',
      explanation:
        'Next, your phone asks for access to your contacts. Kinweek keeps only names and dates.',
      deniedTitle: 'Contacts access is off',
      deniedExplanation:
        'Kinweek needs to read your contacts to find their birthdays. Allow it in Settings, then come back here.',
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
      explanation:
        'Next, your phone asks for access to your calendars. Kinweek keeps only names and dates.',
      deniedTitle: 'Calendar access is off',
      deniedExplanation:
        'Kinweek needs to read your calendars to find birthdays. Allow it in Settings, then come back here.',
    },
    readingTitle: 'Reading your calendars…',
    emptyMessage: 'Kinweek looks for yearly all-day events with titles like “Sam’s birthday”.',
    failureTitle: 'Couldn’t read your calendars',
  },
} as const;
