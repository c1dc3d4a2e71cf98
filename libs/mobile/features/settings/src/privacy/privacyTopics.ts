import { accentColors } from '@covey/mobile/ui';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import ImagePlay from 'lucide-react-native/icons/image-play';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Server from 'lucide-react-native/icons/server';
import Users from 'lucide-react-native/icons/users';

export interface PrivacyStatement {
  title: string;
  text: string;
  icon: LucideIcon;
  color: string;
}

const { amber, emerald, sky } = accentColors;

/** The short form of docs/privacy.md. Change both together. */
export const PRIVACY_TOPICS: { title: string; statements: PrivacyStatement[] }[] = [
  {
    title: 'On this phone',
    statements: [
      {
        title: 'Encrypted by Covey',
        text: 'Everything you write or log: profiles, front history, messages, notes, drafts, habits, sleep and polls. The key never leaves this phone.',
        icon: Lock,
        color: emerald,
      },
      {
        title: 'Not encrypted by Covey',
        text: 'Photos, voice messages, reminder times and settings such as the theme. They rely on your phone’s own protection, so give it a passcode.',
        icon: LockOpen,
        color: amber,
      },
      {
        title: 'Shared by all of you',
        text: 'Whoever has Covey open can read everything in it. Anyone who can unlock this phone can also pass app lock.',
        icon: Users,
        color: sky,
      },
      {
        title: 'Not in phone backups',
        text: 'iCloud and Google backups leave Covey’s data out. Use a Covey backup or sync to move to a new phone.',
        icon: CloudOff,
        color: sky,
      },
    ],
  },
  {
    title: 'If you turn on sync',
    statements: [
      {
        title: 'The relay can’t see',
        text: 'Names, text, photos, voice messages or what you changed. All of it is encrypted here first, with a key the relay never gets.',
        icon: EyeOff,
        color: emerald,
      },
      {
        title: 'The relay can see',
        text: 'Random IDs for your group and each device, the order, time and size of each upload, and when and from which internet address a device connects.',
        icon: Eye,
        color: amber,
      },
      {
        title: 'The relay keeps',
        text: 'Your encrypted history, including things you have since deleted, until you choose “Delete my relay data” in Sync.',
        icon: Server,
        color: sky,
      },
    ],
  },
  {
    title: 'Only when you choose',
    statements: [
      {
        title: 'Backups',
        text: 'Encrypted with your passphrase, photos and voice messages included.',
        icon: Archive,
        color: emerald,
      },
      {
        title: 'Exports for other apps',
        text: 'Not encrypted. Anyone who has the file can read it.',
        icon: FileText,
        color: amber,
      },
      {
        title: 'GIFs',
        text: 'An outside provider sees your search words, the GIFs you load and your internet address.',
        icon: ImagePlay,
        color: amber,
      },
    ],
  },
];
