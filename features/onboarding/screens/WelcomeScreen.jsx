// First launch: what the app is, where the data stays, and what it is not.
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ScrollView, StyleSheet, View } from 'react-native';
import RestoreButton from '@/features/settings/components/RestoreButton';
import ActionButton from '@/shared/components/buttons/ActionButton';
import BrandMark from '@/shared/components/cards/BrandMark';
import NoteCard from '@/shared/components/cards/NoteCard';
import Prompt from '@/shared/components/cards/Prompt';
import Page from '@/shared/components/layout/Page';
import { useScrollProps } from '@/shared/components/layout/useScrollProps';
import { SPACE } from '@/shared/constants/theme';
import { APP_NAME, DISCLAIMER, PRIVACY_NOTE } from '@/shared/constants/wording';
import { useLook } from '@/shared/hooks/useLook';
import { readRegionSymbol } from '@/shared/services/region';
import { startProfile } from '@/store/edits';
import { save } from '@/store/planStore';

const start = () => save(startProfile(readRegionSymbol()));

export default function WelcomeScreen({ onStart = start }) {
  // In large text, a second pinned button would leave little room to read.
  const { isCramped } = useLook();
  const footer = (
    <>
      <ActionButton label="Start" onPress={onStart} />
      {!isCramped && <RestoreButton />}
    </>
  );

  return (
    <Page footer={footer}>
      <ScrollView tabIndex={0} {...useScrollProps()}>
        <View style={styles.hero}>
          <BrandMark size={96} />
          <Prompt
            isPage
            title={APP_NAME}
            text="See when you could stop working, and what would move that date."
            style={styles.words}
          />
        </View>
        <NoteCard icon={ShieldCheck} tone="good" title="Yours alone" text={PRIVACY_NOTE} />
        <NoteCard icon={GraduationCap} title="For learning and planning" text={DISCLAIMER} />
        {isCramped && <RestoreButton />}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACE.lg },
  words: { alignSelf: 'stretch' },
});
