export const sending = {
  form: {
    overline: 'Send this sky',
    title: 'To someone far away',
    promise:
      'They open a link, see this sky and learn where to look from their own town. They need no app.',
    recipient: 'For',
    recipientPlaceholder: 'Their name, or what you call them',
    message: 'Message',
    messagePlaceholder: 'A few words to go with it',
    town: 'Their town (optional)',
    removeTown: 'Let them type their town',
    disclosure:
      'The poster, its town and date, and everything above are uploaded. Anyone with the link can see them for 30 days. Your position is never sent.',
    send: 'Send',
    saveDraft: 'Save draft',
    checkFields: 'Check the marked fields above.',
  },
  problems: {
    missing: 'Enter a name.',
    tooLong: 'Use at most {{limit}} characters.',
    invalid: 'This has a character that cannot be sent. Type it again.',
  },
  list: {
    overline: 'You',
    title: 'Sent skies',
    recipient: 'For {{name}}',
    emptyOverline: 'Nothing sent yet',
    emptyMessage:
      'Tap anything in the sky, choose “Keep this sky”, and send its poster to someone far away.',
    emptyAction: 'Go to the sky',
    withdrawals:
      'If what you removed reached the server, its link stays open until this phone can connect.',
  },
  status: {
    draft: { overline: 'Draft', message: 'It waits on this phone until you send it.' },
    uploading: { overline: 'Pending', message: 'Uploading now.' },
    offline: { overline: 'Offline · pending', message: 'It will upload when you’re back online.' },
    unreachable: { overline: 'Pending', message: 'The server isn’t answering. We’ll keep trying.' },
    limited: {
      overline: 'Pending',
      message: 'That’s today’s limit for sending. We’ll try again later.',
    },
    ready: {
      overline: 'Sent · ready to share',
      message: 'Its link is ready and lasts until {{date}}.',
    },
    sent: { overline: 'Sent', message: 'Its link lasts until {{date}}.' },
    refused: { overline: 'Failed', message: 'The server did not accept it.' },
    posterMissing: { overline: 'Failed', message: 'Its picture is no longer on this phone.' },
    tooLate: { overline: 'Failed', message: 'Its time passed before it could be sent.' },
    expired: { overline: 'Expired', message: 'Its link has expired and its content was erased.' },
  },
  actions: {
    continue: 'Continue',
    send: 'Send',
    share: 'Share link',
    retry: 'Retry',
    tryNow: 'Try now',
    sendAgain: 'Send again',
    cancel: 'Cancel sending',
    withdraw: 'Withdraw',
  },
  removal: {
    withdrawTitle: 'Withdraw this link?',
    withdrawMessage:
      'The link stops working for everyone, and its content is erased from the server. Your poster stays.',
    cancelTitle: 'Cancel sending?',
    deleteTitle: 'Delete this sky?',
    deleteMessage: 'Its message is deleted. Your poster stays.',
    keep: 'Keep it',
    withdrawn: 'The link was withdrawn.',
    queued: 'The link will be withdrawn as soon as the server can be reached.',
  },
  shareMessage: 'I kept a sky for you: {{link}}',
  shareFailed: 'The share sheet did not open. Try again.',
};
