export const settings = {
  more: {
    visitorTitle: "You're browsing as a visitor",
    memberSubtitle: 'Your nickname',
    sections: {
      tools: 'Work and life',
      activity: 'My activity',
      settings: 'Settings',
      about: 'About',
    },
    unread: '%{count} unread',
  },
  language: {
    title: 'Language',
    device: 'Same as my phone',
    ko: '한국어',
    en: 'English',
    hint: 'Posts and job listings stay in the language they were written in.',
  },
  nickname: {
    title: 'Change nickname',
    explanation:
      'Your earlier posts and comments will show the new nickname too, and you will sign in with it.',
    changedTitle: 'Nickname changed',
    changedMessage: 'From now on, sign in with this nickname and the same code. Update your note.',
    done: 'Done',
  },
  announcements: {
    title: 'Announcements',
    read: 'Read announcement',
    emptyTitle: 'No announcements yet',
    emptyMessage: 'Changes to the terms and other service news appear here.',
    delete: 'Delete %{title}',
    deleteTitle: 'Delete this announcement?',
  },
  announcementForm: {
    title: 'New announcement',
    titleLabel: 'Title',
    bodyLabel: 'Text',
    lengthInvalid: 'Enter %{minimum} to %{maximum} characters.',
    noticePeriods:
      'Announce a change to the terms or privacy policy 7 days ahead, or 30 days ahead if it disadvantages members. An announcement cannot be edited.',
    submit: 'Publish',
    published: 'Announcement published',
  },
  effectiveDate: 'In effect from %{date}',
  operator: {
    title: 'Contact the operator',
    name: 'Operator',
    contact: 'Email',
    filingNumber: 'Job information filing no.',
    copyContact: 'Copy email address',
    contactHint: 'The operator will see the address you write from. Never send your recovery code.',
    noContact:
      'The operator has not published a contact yet. You can still report a post or comment from its menu.',
  },
  privacy: {
    title: 'Privacy and contact',
    summaryTitle: "We don't ask who you are",
    summary: 'The server stores no real name, phone number, IP address, location or search words.',
    device: {
      title: 'Only on this phone',
      workLog: 'Work log',
      birthData: 'Fortune birth data',
      unsent: 'Not sent yet',
      itemCount: { one: '%{count} item', other: '%{count} items' },
      saved: 'Saved',
      none: 'None',
      loading: 'Checking',
      unreadable: "Can't be read",
      explanation:
        'Your work log and birth data are never sent to the server. Removing the app erases them.',
    },
    server: {
      title: 'On the server, for members',
      account:
        'Nickname, birth year and a hash of the recovery code, until you delete your account',
      content:
        'Posts, comments, photos and likes, until you delete them (reported text, until it is reviewed)',
      moderation: 'Blocks and reports, never shown to other members',
      tickets: 'Tickets, check-in dates and prizes, until you delete your account',
      notifications: 'Alert settings, a random installation id and 30 days of notifications',
    },
  },
  deletion: {
    title: 'Delete account',
    erased: {
      title: 'Erased for good',
      account: 'Your nickname, birth year and recovery code',
      activity: 'Tickets, your prize list, likes, blocks, inbox and alert settings',
      fortune: 'Fortune birth data on this phone',
    },
    unclaimedPrize:
      "You have a prize that you haven't claimed. It is lost if you delete your account.",
    openTickets: 'See my prize',
    unsent: {
      one: "%{count} item hasn't been sent yet. It will be discarded.",
      other: "%{count} items haven't been sent yet. They will be discarded.",
    },
    posts: {
      label: 'Your posts and comments',
      keep: 'Leave them',
      delete: 'Delete them',
      keepHint:
        "Your posts and comments stay as “(deleted user)”. You can't edit or delete them later.",
      deleteHint: 'All your posts, photos and comments are deleted.',
    },
    workLog: {
      label: 'The work log on this phone',
      keep: 'Keep it',
      delete: 'Erase it',
      keepHint: 'You can keep using it without an account.',
      deleteHint: 'Your work log is erased, including records of unpaid wages.',
      backUp: 'Back it up first',
    },
    submit: 'Delete my account',
    confirmTitle: 'Delete your account for good?',
    confirm: 'Delete',
    done: 'Your account was deleted.',
    workLogNotErased: "Your account was deleted, but the work log couldn't be erased.",
    unconfirmed:
      "The server's reply didn't arrive and you are now signed out, so your account was most likely deleted. Your work log is still on this phone.",
  },
  apiErrors: { account_deleted: 'This account has been deleted.' },
};
