/** A test keeps docs/privacy-policy.md equal to these sections. */
export const PRIVACY_SECTIONS = [
  {
    icon: 'eye-off',
    title: 'No account, no tracking',
    text: 'Greenby has no sign-in, no ads, no analytics and no server. Its makers receive nothing that you enter.',
  },
  {
    icon: 'smartphone',
    title: 'Stored on your iPhone',
    text: 'Your entries, income, fixed costs, categories and settings are kept on your iPhone. A backup of the iPhone itself, to iCloud or a computer, includes them.',
  },
  {
    icon: 'cloud',
    title: 'Backups go to your iCloud',
    text: 'With Plus or Pro, Greenby can write backups to your own iCloud. They are protected by your Apple Account, and have no password of their own. After a restore, your earlier data stays on your iPhone for 30 days, so that you can undo it.',
  },
  {
    icon: 'camera',
    title: 'Receipts aren’t kept',
    text: 'A receipt is read on your iPhone, and Greenby deletes its copy of the photo straight afterwards. Nothing is uploaded. From your library, Greenby sees only the photo that you pick.',
  },
  {
    icon: 'shopping-bag',
    title: 'Apple handles purchases',
    text: 'The App Store tells Greenby which memberships you own. Greenby never sees your name or payment details.',
  },
  {
    icon: 'lock',
    title: 'Face ID stays with iOS',
    text: 'If you turn on the lock, iOS checks your face, fingerprint or passcode. Greenby learns only whether the check passed.',
  },
  {
    icon: 'share',
    title: 'Exports go where you send them',
    text: 'A CSV export is an unencrypted file of your entries. It leaves your iPhone only when you share it.',
  },
  {
    icon: 'trash-2',
    title: 'Deleting your data',
    text: 'Deleting the app removes its data from your iPhone. Backups stay in iCloud until you delete them from your iCloud storage in the Settings app.',
  },
] as const;
