export const reminders = {
  title: 'Reminders',
  channelName: 'Dose reminders',
  action: {
    taken: 'Taken',
    skipped: 'Skip',
    snoozed: 'Snooze',
  },
  notification: {
    title_one: 'Time for your dose',
    title_other: 'Time for {{count}} doses',
    body: 'Scheduled for {{times}}. Tap for details.',
    medicine: '{{name}} ({{dose}})',
  },
  renewalNotice: {
    title: 'Open Tiryaq to keep your reminders',
    body: 'A dose is due now. This is your last reminder until you open the app.',
  },
  stopNotice: {
    title: 'Your dose reminders have stopped',
    expired: 'Sign in to Tiryaq again to turn them back on.',
    restricted: 'Your account is not active. Open Tiryaq for details.',
  },
  response: {
    taken_one: 'Dose marked as taken',
    taken_other: '{{count}} doses marked as taken',
    skipped_one: 'Dose skipped',
    skipped_other: '{{count}} doses skipped',
    snoozed: 'We’ll remind you again in {{minutes}} minutes',
    outdated: 'Nothing changed. That dose is already recorded or no longer scheduled.',
    failed: 'That wasn’t saved. Please record the dose in Today.',
  },
  scheduleFailed: 'Your reminders couldn’t be updated. Tiryaq will try again while it’s open.',
  settingsFailed: 'Couldn’t open the setting. Find Tiryaq in your phone’s Settings.',
  banner: {
    message: 'Allow notifications to be reminded of each dose.',
  },
  enable: {
    requestable: 'Allow notifications',
    denied: 'Open settings',
  },
  status: {
    on: 'Reminders are on',
    onMessage: 'You get a notification at each dose time, even without internet.',
    off: 'Reminders are off',
    offMessage: 'This phone doesn’t allow notifications from Tiryaq.',
  },
  names: {
    heading: 'Privacy',
    title: 'Show medicine names',
    subtitle: 'Anyone who sees your screen can read them.',
    preview: 'Preview',
    exampleName: 'Medicine name',
    saveFailed: 'Your choice wasn’t saved. Please try again.',
  },
  phoneSettings: {
    heading: 'Phone settings',
    notifications: 'Sound and style',
  },
  exactAlarm: {
    title: 'Alarms & reminders',
    subtitle: 'Allow it for on-time reminders.',
    bannerTitle: 'Get reminders on time',
    message: 'Allow “Alarms & reminders” for Tiryaq, or Android may deliver them late.',
  },
  timeZone: {
    title: 'Your time zone has changed',
    message: 'Restart Tiryaq so that your doses and reminders follow the local time.',
  },
  renewalNote:
    'Each time you open Tiryaq, it sets your reminders for up to a week. After you travel, open it so they follow the local time.',
} as const;
