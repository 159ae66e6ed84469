// A tinted card with one large figure, its name above and a line of text below.
import Caption from '@/shared/components/text/Caption';
import Figure from '@/shared/components/text/Figure';
import HelpText from '@/shared/components/text/HelpText';
import Card from './Card';

export default function HeroCard({ name, figure, text, testID, children }) {
  return (
    <Card tinted>
      <Caption center>{name}</Caption>
      <Figure testID={testID} variant="hero" center>
        {figure}
      </Figure>
      <HelpText center>{text}</HelpText>
      {children}
    </Card>
  );
}
