// A tinted disc, a title, a line of text and what to do next: empty states, errors and sheets.
import { StyleSheet, View } from 'react-native';
import AppText from '@/shared/components/text/AppText';
import { SPACE } from '@/shared/constants/theme';
import IconDisc from './IconDisc';

/** With `isPage`, the title is the page's own heading. `isCentred` puts it in the middle of the free room. */
export default function Prompt({ icon, tone, title, text, isPage, isCentred, style, children }) {
  return (
    <View style={[styles.prompt, isCentred && styles.centred, style]}>
      {icon && <IconDisc icon={icon} tone={tone} size={isPage ? 88 : 72} />}
      <View style={styles.words}>
        <AppText
          variant={isPage ? 'display' : 'heading'}
          role="heading"
          aria-level={isPage ? 1 : 2}
          center
        >
          {title}
        </AppText>
        {text && (
          <AppText tone="muted" center>
            {text}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', gap: SPACE.md, paddingTop: SPACE.lg },
  centred: { marginVertical: 'auto', paddingBottom: SPACE.lg },
  words: { alignSelf: 'stretch', gap: SPACE.xs, paddingHorizontal: SPACE.sm },
});
