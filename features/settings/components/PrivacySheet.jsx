// The privacy policy, which the stores want within reach inside the app.
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import ActionButton from '@/shared/components/buttons/ActionButton';
import Prompt from '@/shared/components/cards/Prompt';
import Sheet from '@/shared/components/layout/Sheet';
import Stack from '@/shared/components/layout/Stack';
import AppText from '@/shared/components/text/AppText';
import HelpText from '@/shared/components/text/HelpText';
import { SPACE } from '@/shared/constants/theme';

const POLICY = {
  'We collect nothing':
    'There is no sign-in, tracking or advertising. The app sends nothing that you enter to us or to anyone else.',
  'What is on your device':
    "Your birth date, figures and settings are kept only to work out your plan. They aren't copied to iCloud or Google. Android can copy them directly to your next phone.",
  'What you share':
    'A snapshot or a backup shows your figures, and goes only where you send it. A backup is not encrypted. Restore it on another device to move your plan there.',
  'In a browser':
    'The app downloads its own files and checks for new ones. The site sees those requests, as any site does, but not your figures.',
  'Deleting your data':
    'It stays until you choose Erase all data, remove the phone app, or the browser clears this site. Snapshots and backups that you saved are yours to delete.',
};

export default function PrivacySheet({ onClose }) {
  return (
    <Sheet label="Privacy policy" onClose={onClose}>
      {/* A browser's focus starts here, and not on Done, which would scroll past the text. */}
      <View tabIndex={-1} style={styles.policy}>
        <Prompt icon={ShieldCheck} tone="good" title="Privacy policy" />
        {Object.entries(POLICY).map(([title, text]) => (
          <Stack key={title} gap={2}>
            <AppText variant="label" role="heading" aria-level={3}>
              {title}
            </AppText>
            <HelpText>{text}</HelpText>
          </Stack>
        ))}
      </View>
      <ActionButton label="Done" kind="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  policy: { gap: SPACE.md, outlineStyle: 'solid', outlineWidth: 0 },
});
