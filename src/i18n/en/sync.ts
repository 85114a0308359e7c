import { OVERLAP_MESSAGE } from '@tidewren/core';

export const sync = {
  label: 'Sync: {{status}}',
  status: { synced: 'Synced', waiting: 'Waiting', offline: 'Offline' },
  title: { synced: 'All synced', waiting: 'Waiting to sync', offline: 'You are offline' },
  detail: {
    synced: 'Your entries are saved to your account.',
    waiting: 'Tidewren has not heard back from your account yet, and keeps trying.',
    offline: 'You can keep logging. Entries sync when you are back online.',
  },
  unsent_one: '1 change is on this phone only, and will sync as soon as it can.',
  unsent_other: '{{count}} changes are on this phone only, and will sync as soon as they can.',
  ok: 'OK',
  from: 'from {{day}}',
  trying: 'Trying…',
  stillStuck: "That didn't work yet. Tidewren will keep trying.",
  deletion: {
    title: 'Deleting your account',
    online: 'It is not gone until our server confirms. Tidewren keeps trying until then.',
    offline: 'It is not gone yet. Tidewren will finish when you are back online.',
  },
  takenBack: {
    overlap: {
      title: OVERLAP_MESSAGE,
      message_one:
        'Your period ({{dates}}) was not saved, because your account already has one on those days.',
      message_other:
        '{{count}} periods were not saved, because your account already has periods then: {{dates}}.',
    },
    deleted: {
      title: 'Deleted on another phone',
      message: 'That period ({{dates}}) is gone, so your change to it was not saved.',
    },
    more: 'and {{count}} more',
    openCalendar: 'Open Calendar',
  },
  writeFailing: {
    title: 'A change is not syncing',
    message: '{{change}} is on this phone, but has not reached your account.',
    change: {
      saveLog: 'Your log for {{dates}}',
      savePeriod: 'Your period ({{dates}})',
      deletePeriod: 'The deletion of a period ({{dates}})',
      changeSettings: 'A change to your cycle settings',
      saveMessage: 'A chat message',
      clearMessages: 'The clearing of your chat',
      import: 'Part of your import',
    },
    discard: 'Discard',
    discardTitle: 'Discard this change?',
    discardMessage: '{{change}} will be undone on this phone. What has already synced stays.',
    discardConfirm: 'Discard it',
  },
  twoNotes: {
    title: 'Two notes for {{day}}',
    message:
      'This day got a note on two phones, and together they are too long. Choose the one to keep.',
    choose: 'Choose a note',
    hint: 'The other note will be deleted. Press and hold its text to copy it first.',
    mine: 'From this phone',
    theirs: 'From your other phone',
    keep: { mine: "Keep this phone's note", theirs: "Keep the other phone's note" },
  },
  unreadable: {
    onServer: {
      title: "Some entries couldn't be read",
      message: 'Your account still has them, and Tidewren downloads them again by itself.',
    },
    local: {
      title: "Something couldn't be read",
      message:
        'It may have been a setting on this phone, or a change that had not synced. Please check your latest entries and Settings.',
    },
  },
  diskFailing: {
    title: "Can't save to this phone",
    message:
      'Its storage may be full. Free up some space: changes that have not synced will be lost if the app closes.',
  },
};
