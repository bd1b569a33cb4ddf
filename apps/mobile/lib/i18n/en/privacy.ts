export const privacy = {
  title: 'Your privacy',
  open: 'How your data is kept',
  stays: {
    title: 'Your log stays on this phone',
    text: 'Dogs, walks, logs, places and photos are never uploaded, and are left out of the phone’s cloud backup. There are no adverts, analytics or crash reports.',
  },
  signIn: {
    title: 'Signing in',
    text: 'The sign-in service gets your e-mail address, to send you a code and keep your account. It never sees your log.',
  },
  location: {
    title: 'Location and maps',
    text: 'Your position is noted only on a walk or when you log, and you can switch it off. A street map comes from Google, which sees the area on show but not your pins or routes.',
  },
  sharing: {
    title: 'What you share',
    text: 'An export or a summary goes only where you send it. Neither is encrypted, and an export holds your notes and places.',
  },
  deleting: {
    title: 'Deleting',
    text: '“Delete all data and account” removes everything from this phone, and your address from the sign-in service. What you shared stays where you sent it.',
  },
} as const;
