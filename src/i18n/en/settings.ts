export const settings = {
  title: 'Settings',
  withApple: 'Signed in with Apple',
  sections: {
    account: 'Account',
    cycle: 'Your cycle',
    phone: 'On this phone',
    data: 'Your data',
    about: 'Good to know',
  },
  defaults: {
    title: 'Cycle defaults',
    summary: '{{defaultCycleLength}}-day cycle, {{defaultPeriodLength}}-day period',
    intro:
      'Estimates start from these lengths. Once you have logged a whole cycle, your own history takes over.',
    defaultCycleLength: 'Typical cycle length',
    defaultPeriodLength: 'Typical period length',
  },
  pause: {
    title: 'Pause estimates',
    hint: 'For pregnancy, after birth or hormonal contraception',
    pausedHint: '{{reason}}. Turn off to resume.',
    reason: 'Reason for pausing',
    reasons: {
      pregnancy: 'Pregnancy',
      afterBirth: 'After birth',
      hormonalContraception: 'Hormonal contraception',
    },
    effect:
      'Today, Calendar, reminders and the assistant stop predicting periods, and nothing is called late.',
    reassurance: 'You can keep logging, your history stays, and you can resume at any time.',
    confirm: 'Pause',
    break: {
      title: 'Leave the break out?',
      message:
        'There is a long stretch with no period after {{start}}. Left out, it will not count as a late period or an unusual cycle.',
      confirm: 'Leave it out',
      cancel: 'Keep it',
    },
    resumed: 'Estimates resumed',
  },
  hideFertile: {
    title: 'Hide the fertile window',
    hint: 'Period estimates still show',
  },
  appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  export: {
    title: 'Export your data',
    hint: 'One JSON file with all your entries and chats. Works offline.',
    failed: "Couldn't export your data. Check that your phone has free space, then try again.",
    partial: {
      title: 'Only part of your history is here',
      message:
        'This phone has not finished downloading it, so a file made now may leave entries out. Stay online for a moment to get everything.',
      confirm: 'Export this part',
      cancel: 'Wait',
    },
  },
  about: {
    wellness: 'Wellness, not medicine',
    assistant: 'The assistant can be wrong',
    assistantCaveat:
      'AI answers are for information only. For advice about your health, ask a doctor, nurse or pharmacist.',
  },
  emergency: {
    title: 'In an emergency',
    intro: 'Call your local emergency number now if you or someone else has:',
    signs: [
      'Heavy bleeding with fainting or dizziness, or that soaks a pad or tampon every hour',
      'Sudden, severe pain low in the belly',
      'A high fever with a rash, vomiting or confusion while using a tampon or cup',
      'Chest pain or trouble breathing',
      'Taken too much medicine, or thoughts of self-harm or suicide',
    ],
  },
  signOut: {
    title: 'Sign out',
    hint: 'Removes your entries from this phone only',
    confirm: 'Sign out anyway',
    unsentTitle_one: '1 change has not synced',
    unsentTitle_other: '{{count}} changes have not synced',
    unsent_one: 'It is only on this phone, and will be lost if you sign out before it syncs.',
    unsent_other: 'They are only on this phone, and will be lost if you sign out before they sync.',
    healthTitle: 'Some periods are only on this phone',
    health:
      'Periods from Apple Health do not sync, and signing out removes them from Tidewren. Export your data first to keep a copy.',
    deletingTitle: 'Your account is not deleted yet',
    deleting:
      'Signing out stops Tidewren from trying. Your account may stay until you sign in and delete it again.',
  },
  delete: {
    title: 'Delete everything',
    hint: 'Erases your account and all its data',
    question: 'Delete your account?',
    message:
      'Your periods, logs and chats will be erased from this phone and from our server. This cannot be undone. To keep a copy, export your data first.',
    confirm: 'Delete account',
  },
};
