import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { AppText } from '@/components/AppText';
import { FeatureRow } from '@/components/FeatureRow';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';

const SECTIONS = [
  {
    icon: Images,
    title: 'Your photos',
    description:
      'Stillroom keeps its own smaller copy of each photo you pick, without its location or other details. It never changes or deletes anything in your library.',
  },
  {
    icon: Mic,
    title: 'Your voice',
    description:
      'Narration is saved on this device. Voice commands are recognized on this device or not at all, and only while the microphone button is on.',
  },
  {
    icon: Lock,
    title: 'Locks',
    description:
      "Locks use this device's face, fingerprint or passcode check, so anyone who can pass it can open them. The title and length of a locked show stay visible in the list.",
  },
  {
    icon: CloudOff,
    title: 'Backups',
    description:
      "Shows are left out of backups and transfers. They don't move to a new phone, and deleting the app deletes them.",
  },
  {
    icon: CreditCard,
    title: 'Your subscription',
    description:
      "The store handles payment. Stillroom only learns whether you're subscribed, and tells the store nothing about your shows.",
  },
  {
    icon: Trash2,
    title: 'Deleting',
    description:
      'Deleting a slide or a show deletes its words and narration, and the copy of any photo that no other slide uses.',
  },
];

export function PrivacyScreen() {
  return (
    <Screen>
      <NavigationBar />
      <ScrollContent className="gap-6">
        <AppText role="heading" size="title" weight="semibold">
          Privacy
        </AppText>
        <AppText className="-mt-4" tone="muted">
          We collect nothing. There is no account, no server and no tracking, so we can't see what
          you make.
        </AppText>
        {SECTIONS.map((section) => (
          <FeatureRow key={section.title} {...section} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
