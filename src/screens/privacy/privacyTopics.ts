import type { IconName } from '../../components';

type PrivacyTopic = { icon: IconName; title: string; subtitle: string };

export const PRIVACY_PROTECTIONS: PrivacyTopic[] = [
  {
    icon: 'phone-portrait',
    title: 'Your records stay on this phone',
    subtitle:
      'There is no account, tracking or AI, and Evenkeel never uses the internet. Its makers can’t see what you write.',
  },
  {
    icon: 'cloud-offline',
    title: 'No automatic copies',
    subtitle: 'Your records are left out of iCloud, Google backup and transfers to a new phone.',
  },
  {
    icon: 'lock-closed',
    title: 'App lock, when it’s on',
    subtitle: 'Evenkeel locks when it starts and after a minute away, and shows nothing in the app switcher.',
  },
  {
    icon: 'notifications',
    title: 'Discreet reminders',
    subtitle: 'A reminder shows the app’s name, a date and a time. It never says what for, where or with whom.',
  },
  {
    icon: 'camera',
    title: 'Photos stay out of your gallery',
    subtitle: 'A photo that you take from inside Evenkeel is kept only here.',
  },
];

export const PRIVACY_LIMITS: PrivacyTopic[] = [
  {
    icon: 'keypad',
    title: 'Someone who knows your passcode',
    subtitle:
      'Your phone’s passcode opens App lock, and so does any face or fingerprint saved on the phone. If that includes someone else, change it in your phone’s settings.',
  },
  {
    icon: 'share',
    title: 'Files that you share or save',
    subtitle:
      'Anyone who gets a report, spreadsheet or calendar file can read it. A backup can be read by anyone who also has its recovery key. App lock can’t cover a share menu that you leave open.',
  },
  {
    icon: 'images',
    title: 'Originals outside the app',
    subtitle:
      'Attaching a photo or file makes a copy. The original stays where it was, and may sync to a shared account.',
  },
  {
    icon: 'eye',
    title: 'A phone that is being monitored',
    subtitle:
      'Spyware, or a keyboard app that you don’t trust, can see what you type. Anyone using your phone can see that Evenkeel is installed.',
  },
  {
    icon: 'alert-circle',
    title: 'A lost or broken phone',
    subtitle:
      'Losing the phone or removing the app loses your records. Only a backup that you made can bring them back.',
  },
  {
    icon: 'business',
    title: 'A legal request',
    subtitle:
      'You may be required to hand over your records, including earlier versions and deleted entries, which Evenkeel keeps. A lawyer can tell you what applies.',
  },
];
