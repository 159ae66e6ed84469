// Small print of more than two lines, which waits behind a link.
import { useState } from 'react';
import { View } from 'react-native';
import LinkButton from '@/shared/components/buttons/LinkButton';
import Caption from './Caption';

/** `about` tells a screen reader which "Why?" this is. */
export default function Why({ about, children }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <View>
      <LinkButton
        repeats
        title="Why?"
        label={`Why? ${about}`}
        variant="tag"
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && <Caption>{children}</Caption>}
    </View>
  );
}
