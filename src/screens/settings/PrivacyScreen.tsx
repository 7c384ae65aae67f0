import type { ReactNode } from 'react';

import { TitledScreen } from '@/components/Screen';

import { InfoCard, type Info } from './InfoCard';

const SECTIONS: Info[] = [
  {
    icon: 'privacy',
    title: 'Nothing is collected or uploaded',
    body: 'Cat Meow Diary has no account, no ads and no analytics, and it never connects to the internet. Your recordings, photos and notes stay on this phone.',
  },
  {
    icon: 'microphone',
    title: 'Permissions',
    body: 'The microphone is on only while you record. The camera and photo library are used only for the photo or video that you choose. From a video, only the sound and its date are kept. Location tags are never kept.',
  },
  {
    icon: 'warning',
    title: 'No cloud backup',
    body: 'The diary is left out of iCloud and Google backups, so it does not move to a new phone.',
  },
  {
    icon: 'delete',
    title: 'Deleting your diary',
    body: 'Removing the app removes the diary. So does “Delete all data” in Settings.',
  },
];

export function PrivacyScreen(): ReactNode {
  return (
    <TitledScreen title="Privacy policy">
      {SECTIONS.map((section) => (
        <InfoCard key={section.title} {...section} />
      ))}
    </TitledScreen>
  );
}
