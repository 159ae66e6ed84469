// A TextInput that shows `liveText` of the preview during a drag. The input itself is left to React:
// once it has been typed in, a phone ignores text that comes without React's count of its edits.
import { StyleSheet, TextInput } from 'react-native';
import Covered from './Covered';
import { useLeaf } from './useLive';

/** `fontSize` is the size at which the input's own text is drawn. */
export default function LiveInput({ liveText, fontSize, ...props }) {
  const { color } = StyleSheet.flatten(props.style);
  const leaf = useLeaf((preview) => ({
    text: liveText(preview),
    color,
    fontSize,
    lines: 1,
    length: 0,
  }));

  return (
    <Covered
      leaf={leaf}
      style={styles.box}
      place={StyleSheet.absoluteFill}
      coverStyle={props.style}
    >
      <TextInput {...props} style={[props.style, styles.input]} />
    </Covered>
  );
}

const styles = StyleSheet.create({ box: { flex: 1 }, input: { flex: 0 } });
