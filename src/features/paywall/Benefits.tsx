import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import { FeatureRow } from '@/components/FeatureRow';

export function Benefits() {
  return (
    <View className="gap-4 py-5">
      <FeatureRow description="In your order, at your pace" icon={Images} title="Unlimited shows" />
      <FeatureRow
        description="Tell the story, then play it hands-free"
        icon={Mic}
        title="Narration and voice control"
      />
      <FeatureRow
        description="No account, no cloud, no tracking"
        icon={ShieldCheck}
        title="Private by design"
      />
    </View>
  );
}
