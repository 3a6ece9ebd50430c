export const language = {
  label: 'Language',
  restartTitle: 'Restart to finish',
  restartMessage:
    'Tiryaq needs to restart to show its screens from left to right. Your data stays as it is.',
  restartNow: 'Restart now',
  restartLater: 'Later',
} as const;
